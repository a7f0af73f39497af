import { normalizeDigits } from '@/domain/common/normalize-digits';

import { parseZip, type ZipProblem } from './zip';

export interface RejectedZip {
  text: string;
  problem: ZipProblem | 'range';
}

interface ZipList {
  zips: string[];
  rejected: RejectedZip[];
}

const ZIP_RANGE = /\d{5} ?(?:-|to|thru|through) ?\d{5}/i;
const TOKEN = new RegExp(String.raw`${ZIP_RANGE.source}(?!\d)|[a-z\d]+(?:[+-]\d+)*`, 'gi');
const ATTACHED_STATE_CODE = /^[a-z]{2}-?(?=\d{5})/i;

/**
 * Reads ZIPs pasted from a spreadsheet, an email or a web page, in order and without repeats.
 * Words with no digit (towns, states, a heading) are ignored. A range is rejected, not expanded,
 * because consecutive ZIPs need not exist or be neighbours.
 */
export function parseZipList(text: string): ZipList {
  const zips = new Set<string>();
  const rejected = new Map<string, RejectedZip>();

  for (const token of normalizeDigits(text).match(TOKEN) ?? []) {
    if (!/\d/.test(token)) continue;
    const result = parseZip(token.replace(ATTACHED_STATE_CODE, ''));
    if ('zip' in result) {
      zips.add(result.zip);
    } else {
      const problem = ZIP_RANGE.test(token) ? 'range' : result.problem;
      rejected.set(token, { text: token, problem });
    }
  }
  return { zips: [...zips], rejected: [...rejected.values()] };
}
