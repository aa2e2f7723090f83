import { getDocumentAsync } from 'expo-document-picker';

import type { CsvFiles } from '../../../src/services/files/CsvFiles';

/** Picks with the browser's file dialog, and downloads the file that a phone would share. */
export function createBrowserCsvFiles(): CsvFiles {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return undefined;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },

    async shareFile(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
      link.download = fileName;
      link.click();
    },
  };
}
