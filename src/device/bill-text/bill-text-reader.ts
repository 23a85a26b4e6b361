import type { Page } from '@/domain/bill-reading/page';

import type { Picture } from '../picture/picture';

export interface ReadOptions {
  /** From 0 to 1. A phone's recognizer reports none. */
  onProgress?: (done: number) => void;
  signal?: AbortSignal;
}

/** Finds the lines of text in a picture, with their boxes. It rejects when the recognizer fails. */
export interface BillTextReader {
  read(picture: Picture, options?: ReadOptions): Promise<Page>;
}
