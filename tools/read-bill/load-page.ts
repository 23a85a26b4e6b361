import { readFile, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, extname } from 'node:path';

import * as z from 'zod/mini';

import model from '@/device/bill-text/tesseract-model.json';
import { MAX_MEGABYTES } from '@/device/picture/picture';
import { type Page, pageFromText } from '@/domain/bill-reading/page';

const size = { width: z.number(), height: z.number() };
const line = z.object({
  text: z.string(),
  x: z.number(),
  y: z.number(),
  ...size,
  confidence: z.optional(z.number()),
});
const reading = z.object({ ...size, lines: z.array(line) });

function parseReading(text: string): Page {
  const { data, error } = reading.safeParse(JSON.parse(text));
  if (data) return data;
  const place = error.issues[0]?.path.join('.') || 'the top level';
  throw new Error(`Not a reading: ${place} is missing or of the wrong type.`);
}

async function recognize(picture: Buffer): Promise<Page> {
  const { readWithTesseract } = await import('@/device/bill-text/tesseract-reading');
  const data = createRequire(__filename).resolve(`${model.folder}/${model.language}.traineddata.gz`);
  return readWithTesseract(picture, { langPath: dirname(data) }).catch((cause: Error) => {
    throw new Error(
      `Could not be read as a picture (${cause.message}). Give a JPEG, PNG, .json or .txt file.`,
    );
  });
}

/** A recognizer's reading (.json), pasted text (.txt), or a picture for the web app's recognizer. */
export async function loadPage(path: string): Promise<Page> {
  if ((await stat(path)).size > MAX_MEGABYTES * 1e6) throw new Error(`Larger than ${MAX_MEGABYTES} MB.`);
  const bytes = await readFile(path);
  const kind = extname(path).toLowerCase();
  if (kind !== '.json' && kind !== '.txt') return recognize(bytes);
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  return kind === '.json' ? parseReading(text) : pageFromText(text);
}
