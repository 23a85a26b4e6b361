import {
  type Block,
  createWorker,
  type ImageLike,
  type Line,
  OEM,
  PSM,
  type Word,
  type WorkerOptions,
} from 'tesseract.js';

import type { Page } from '@/domain/bill-reading/page';

import type { ReadOptions } from './bill-text-reader';
import model from './tesseract-model.json';

/** Where the worker, the core and the language data are. Any that is left out comes from a CDN in a browser. */
export type TesseractFiles = Partial<Pick<WorkerOptions, 'workerPath' | 'corePath'>> & { langPath: string };

const PARAMETERS = {
  // The default mode takes the page for one block of text, and drops large headings.
  tessedit_pageseg_mode: PSM.SPARSE_TEXT,
  // Sauvola's local threshold. The default is one for the whole page, which turns a shadow black.
  thresholding_method: '2',
  user_defined_dpi: '200',
};

/** A gap of this many line heights parts two columns. */
const COLUMN_GAP = 1.5;

function columnsOf({ words, bbox }: Line): Word[][] {
  const columns: Word[][] = [];
  for (const word of words.filter(({ text }) => text.trim() !== '')) {
    const column = columns.at(-1);
    const gap = word.bbox.x0 - (column?.at(-1)?.bbox.x1 ?? -Infinity);
    if (gap > COLUMN_GAP * (bbox.y1 - bbox.y0)) columns.push([word]);
    else column?.push(word);
  }
  return columns;
}

function lineOf(words: Word[]): Page['lines'][number] {
  const edges = (side: keyof Word['bbox']) => words.map(({ bbox }) => bbox[side]);
  const [x, y] = [Math.min(...edges('x0')), Math.min(...edges('y0'))];
  return {
    text: words.map(({ text }) => text).join(' '),
    confidence: words.reduce((sum, { confidence }) => sum + confidence, 0) / words.length / 100,
    x,
    y,
    width: Math.max(...edges('x1')) - x,
    height: Math.max(...edges('y1')) - y,
  };
}

function pageOf(blocks: Block[]): Page {
  const lines = blocks
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .flatMap(columnsOf)
    .map(lineOf);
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
        // Sparse text is read along level rows only, so a tilted picture is turned first.
        const { data } = await worker.recognize(image, { rotateAuto: true }, { text: false, blocks: true });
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
