import { MAX_CSV_BYTES } from '../limits';
import { CsvFileError, reasons } from './reasons';

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;

/** Throws `CsvFileError` for a file that is not worth reading. */
export function assertCsvFile(fileName: string, byteCount: number): void {
  if (WORKBOOK_EXTENSION.test(fileName)) throw new CsvFileError(reasons.workbook);
  if (byteCount > MAX_CSV_BYTES) throw new CsvFileError(reasons.fileTooLarge);
}

/** Throws `CsvFileError` unless `bytes` is UTF-8, the only encoding of Expo's `TextDecoder`. */
export function decodeCsvFile(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CsvFileError(reasons.notUtf8, { cause: error });
  }
}
