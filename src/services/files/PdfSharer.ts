export interface PdfSharer {
  /** Prints `html` to a PDF and offers it through the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
}
