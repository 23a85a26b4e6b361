import type { BillTextReader } from './bill-text-reader';
import { readWithTesseract } from './tesseract-reading';
import { pictureBlob } from '../picture/picture-files.web';

/** `tools/copy-recognizer.mjs` puts these in the build. */
const hosted = (name: string) => new URL(`recognizer/${name}`, document.baseURI).href;

export const deviceReader: BillTextReader = {
  async read({ uri }, options) {
    const files = {
      workerPath: hosted('worker.min.js'),
      corePath: hosted('tesseract-core-simd-lstm.js'),
      langPath: hosted(''),
    };
    return readWithTesseract(pictureBlob(uri), files, options);
  },
};
