import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { AppError } from '../AppError';
import type { PdfSharer } from './PdfSharer';

/** In points. iOS ignores the margins of a CSS `@page` rule, which Android applies. */
const PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export function createPdfSharer(): PdfSharer {
  return {
    async sharePdf(fileName, html) {
      try {
        const printed = await printToFileAsync({ html, margins: PAGE_MARGINS });
        // The recipient sees the file's name, and expo-print generates a random one.
        const file = new File(Paths.cache, fileName);
        await new File(printed.uri).move(file, { overwrite: true });
        await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
      } catch (cause) {
        throw new AppError('share_failed', `${fileName} could not be shared`, { cause });
      }
    },
  };
}
