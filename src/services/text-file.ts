export interface TextFile {
  /** With its extension, and no directory. */
  name: string;
  mimeType: string;
  text: string;
}
