import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createCsvFiles } from './createCsvFiles';

const mockContents = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments) {
    const uri = segments.join('/');
    return {
      uri,
      create: () => mockContents.set(uri, ''),
      write: (text) => mockContents.set(uri, text),
      bytes: async () => mockContents.get(uri) ?? Promise.reject(new Error('no such file')),
    };
  },
}));

function pickAsset(uri) {
  const assets = [{ name: 'stock.csv', size: 2, uri }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return createCsvFiles().pickFile();
}

it('reads the picked file', async () => {
  mockContents.set('file:///cache/copy', Uint8Array.of(65, 66));

  const file = await pickAsset('file:///cache/copy');

  expect(file).toMatchObject({ name: 'stock.csv', byteCount: 2 });
  expect(await file.readBytes()).toEqual(Uint8Array.of(65, 66));
});

it('resolves to undefined when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createCsvFiles().pickFile()).toBeUndefined();
});

it('reports a file that cannot be read', async () => {
  const file = await pickAsset('file:///cache/missing');

  await expect(file.readBytes()).rejects.toMatchObject({ code: 'file_unreadable' });
});

it('shares the text under the given file name', async () => {
  await createCsvFiles().shareFile('products.csv', 'Name');

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType, mockContents.get(uri)]).toEqual([
    'file:///cache/products.csv',
    'text/csv',
    'Name',
  ]);
});

it('reports a share sheet that fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('no activity'));

  await expect(createCsvFiles().shareFile('products.csv', 'Name')).rejects.toMatchObject({
    code: 'share_failed',
  });
});
