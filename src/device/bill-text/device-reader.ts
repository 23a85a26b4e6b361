import { recognizeText } from 'expo-mlkit-ocr';

import type { BillTextReader } from './bill-text-reader';

/** Apple Vision on iOS and the bundled ML Kit on Android. Neither can be stopped once it has begun. */
export const deviceReader: BillTextReader = {
  async read({ uri, width, height }) {
    const { blocks } = await recognizeText(uri);
    const lines = blocks
      .flatMap((block) => block.lines)
      // ML Kit may find no box for a line, which then comes as an empty object.
      .filter(({ boundingBox }) => boundingBox.height > 0)
      .map(({ text, boundingBox }) => ({ text, ...boundingBox }));
    return { width, height, lines };
  },
};
