import { assertCsvFile, decodeCsvFile, readCsvTable, type CsvTable } from '@snaptill/domain';

import type { CsvFiles } from '../../services/files/CsvFiles';

export interface CatalogFile {
  name: string;
  table: CsvTable;
}

/** Resolves to undefined if the seller cancels. Rejects with `CsvFileError` or `file_unreadable`. */
export async function pickCatalogFile(csvFiles: CsvFiles): Promise<CatalogFile | undefined> {
  const file = await csvFiles.pickFile();
  if (!file) return undefined;
  assertCsvFile(file.name, file.byteCount);
  return { name: file.name, table: readCsvTable(decodeCsvFile(await file.readBytes())) };
}
