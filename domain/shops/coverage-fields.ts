interface CoverageFields {
  coverageZips: string[];
  /** The same ZIPs as keys, so that a search is an equality filter. The rules keep both in step. */
  coverageIndex: Record<string, true>;
}

/** Returns the fields in which a shop's document stores its coverage. */
export function createCoverageFields(zips: string[]): CoverageFields {
  return {
    coverageZips: [...new Set(zips)],
    coverageIndex: Object.fromEntries(zips.map((zip) => [zip, true])),
  };
}
