import { AppError } from '../../../src/services/AppError';
import type { PdfSharer } from '../../../src/services/files/PdfSharer';

/** Opens the document in a new tab with the browser's print dialog, which can save a PDF. */
export function createBrowserPdfSharer(): PdfSharer {
  return {
    async sharePdf(fileName, html) {
      const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
      if (!tab) throw new AppError('share_failed', `the browser blocked the tab for ${fileName}`);
      tab.addEventListener('load', () => tab.print());
    },
  };
}
