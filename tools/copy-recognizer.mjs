import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { resolve } from './expo.mjs';

const { language, folder } = JSON.parse(
  readFileSync(resolve('../src/device/bill-text/tesseract-model.json'), 'utf8'),
);

/** One core of the six: every browser that runs the app has WebAssembly SIMD. It finds its .wasm beside the worker. */
const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js/dist/worker.min.js.LICENSE.txt',
  'tesseract.js-core/tesseract-core-simd-lstm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm',
  'tesseract.js-core/LICENSE',
  `${folder}/${language}.traineddata.gz`,
];

/** Copies the web recognizer's files into the built app. */
export function copyRecognizer(output) {
  const target = join(output, 'recognizer');
  mkdirSync(target, { recursive: true });
  for (const file of FILES) copyFileSync(resolve(file), join(target, basename(file)));
}
