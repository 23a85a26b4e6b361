import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { FileRefusal } from './reading';

/** The Windows code page of each language that does not use the Western one. */
const CODE_PAGES: [RegExp, string][] = [
  [/^(cs|sk|pl|hu|sl|hr|ro)\b/, 'windows-1250'],
  [/^(ru|uk|bg)\b/, 'windows-1251'],
  [/^el\b/, 'windows-1253'],
  [/^tr\b/, 'windows-1254'],
  [/^(et|lv|lt)\b/, 'windows-1257'],
];

const OTHER_FORMATS: [RegExp, string][] = [
  [/^%PDF/, 'This is a PDF. Download the statement as CSV, OFX or QFX instead.'],
  [/^(PK\x03\x04|ÐÏ\x11)/, 'This is a workbook or an archive. Save the sheet as CSV, then choose that file.'],
  [/^!Type:/i, 'This is a QIF file. Download the statement as CSV, OFX or QFX instead.'],
];

/** Text by its byte-order mark, or else UTF-8, or else as Windows saves it in the user's language. */
export function decode(bytes: Uint8Array, locale: string): string {
  const start = legacyHookDecode(bytes.subarray(0, 8), 'windows-1252');
  const other = OTHER_FORMATS.find(([signature]) => signature.test(start));
  if (other) throw new FileRefusal(other[1]);

  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.slice(0, 200).includes('\0')) {
    throw new FileRefusal('This is not a text file. Choose a CSV, OFX or QFX file, saved as UTF-8.');
  }
  if (getBOMEncoding(bytes) || !text.includes('\ufffd')) return text;
  return legacyHookDecode(
    bytes,
    CODE_PAGES.find(([language]) => language.test(locale))?.[1] ?? 'windows-1252',
  );
}
