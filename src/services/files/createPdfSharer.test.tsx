import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPdfSharer } from './createPdfSharer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), move: jest.fn() })),
}));

it('shares the PDF under the given file name', async () => {
  await createPdfSharer().sharePdf('receipt-7.pdf', '<p>Receipt</p>');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/receipt-7.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('rejects with share_failed when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('out of storage'));

  await expect(createPdfSharer().sharePdf('receipt-7.pdf', '')).rejects.toMatchObject({
    code: 'share_failed',
  });
});
