import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { AppError } from '../AppError';
import type { CsvFiles } from './CsvFiles';

async function readBytes(file: File): Promise<Uint8Array> {
  try {
    return await file.bytes();
  } catch (cause) {
    throw new AppError('file_unreadable', `${file.uri} could not be read`, { cause });
  }
}

export function createCsvFiles(): CsvFiles {
  return {
    async pickFile() {
      try {
        // Any type: Android's providers label CSV inconsistently, and a filter would grey files out.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return undefined;
        const file = new File(asset.uri);
        return {
          name: asset.name,
          byteCount: asset.size ?? file.size,
          readBytes: () => readBytes(file),
        };
      } catch (cause) {
        throw new AppError('file_unreadable', 'the document picker failed', { cause });
      }
    },

    async shareFile(fileName, text) {
      try {
        // The file stays in the cache: on Android the recipient reads it after `shareAsync` resolves.
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, {
          mimeType: 'text/csv',
          UTI: 'public.comma-separated-values-text',
        });
      } catch (cause) {
        throw new AppError('share_failed', `${fileName} could not be shared`, { cause });
      }
    },
  };
}
