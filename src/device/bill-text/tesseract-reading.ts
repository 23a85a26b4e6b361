import { type Block, createWorker, type ImageLike, OEM, PSM, type WorkerOptions } from 'tesseract.js';

import type { Page } from '@/domain/bill-reading/page';

import type { ReadOptions } from './bill-text-reader';
import model from './tesseract-model.json';

/** Where the worker, the core and the language data are. Any that is left out comes from a CDN in a browser. */
export type TesseractFiles = Partial<Pick<WorkerOptions, 'workerPath' | 'corePath'>> & { langPath: string };

/** The default mode takes the page for one block of text, and drops large headings. */
const PARAMETERS = { tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '200' };

function pageOf(blocks: Block[]): Page {
  const lines = blocks
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      confidence: confidence / 100,
      x: x0,
      y: y0,
      width: x1 - x0,
      height: y1 - y0,
    }))
    .filter(({ text }) => text !== '');
  // Tesseract does not give the picture's size, so the page ends where its text does.
  return {
    width: Math.max(1, ...lines.map(({ x, width }) => x + width)),
    height: Math.max(1, ...lines.map(({ y, height }) => y + height)),
    lines,
  };
}

/** Reads one picture, in a browser or in Node. The worker ends with the reading, and its copy with it. */
export function readWithTesseract(
  image: ImageLike,
  files: TesseractFiles,
  { onProgress, signal }: ReadOptions = {},
): Promise<Page> {
  return new Promise((resolve, reject) => {
    const fail = (cause: unknown) => reject(new Error(String(cause)));
    const started = createWorker(model.language, OEM.LSTM_ONLY, {
      ...files,
      // The page's content security policy allows no worker from a blob.
      workerBlobURL: false,
      cacheMethod: 'none',
      // When the language data cannot be loaded, this is the only sign: `createWorker` never settles.
      errorHandler: fail,
      logger: ({ status, progress }) => status === 'recognizing text' && onProgress?.(progress),
    });

    async function read() {
      const worker = await started;
      signal?.addEventListener('abort', () => void worker.terminate());
      try {
        if (signal?.aborted) return;
        await worker.setParameters(PARAMETERS);
        const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
        resolve(pageOf(data.blocks ?? []));
      } finally {
        await worker.terminate();
      }
    }

    signal?.addEventListener('abort', () => fail('Cancelled'));
    if (signal?.aborted) fail('Cancelled');
    read().catch(fail);
  });
}
