import { MINUTE_MS } from '@/domain/common/time';
import type { TextFile } from './text-file';

/** Downloads the file. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the URL only after the user confirms the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
