import type { OutgoingFile } from './outgoing-file';

/** Safari reads the file some time after the click. */
const KEEP_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, mimeType, contents }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}

/** A download leaves no copy with the app. */
export function sweepSharedFiles(): void {}
