import { NewerFormatError } from '@/device/storage/storage';

import { Refusal } from './draft';

/** What to tell the user when a command was not saved. */
export function saveFailureText(error: unknown): string {
  if (error instanceof Refusal || error instanceof NewerFormatError) return error.message;
  const cause = String(error);
  if (/quota|disk is full/i.test(cause)) return 'Not saved: storage is full. Free some space and try again.';
  return 'Not saved: the data could not be written. Nothing has changed, so you can try again.';
}
