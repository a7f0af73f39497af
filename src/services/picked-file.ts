export interface PickedFile {
  name: string;
  byteCount: number;
  /** Separate from picking, so that an oversized file is refused without loading it. */
  readBytes: () => Promise<Uint8Array>;
}
