import { Buffer } from 'node:buffer';

import { NativeModules } from 'react-native';

import { shareCsv } from '../../native/csv-sharing';

const { ReactNativeFs, RNShare } = NativeModules;

test('writes UTF-8 and keeps the byte-order mark', async () => {
  await shareCsv({ fileName: 'all.csv', content: '\uFEFFë李' });

  const base64 = ReactNativeFs.base64ByPath.get('/caches/exports/all.csv');
  expect(Buffer.from(base64, 'base64').toString('hex')).toBe(
    'efbbbfc3abe69d8e',
  );
});

test('percent-encodes the file name in the shared URL', async () => {
  await shareCsv({ fileName: 'Bio #1 100%.csv', content: '' });

  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///caches/exports/Bio%20%231%20100%25.csv'],
    type: 'text/csv',
  });
});

test('keeps only the latest export', async () => {
  await shareCsv({ fileName: 'first.csv', content: '' });
  await shareCsv({ fileName: 'second.csv', content: '' });

  expect([...ReactNativeFs.base64ByPath.keys()]).toEqual([
    '/caches/exports/second.csv',
  ]);
});

test('resolves when the user cancels the share sheet', async () => {
  RNShare.open.mockResolvedValue({ success: false });

  await expect(
    shareCsv({ fileName: 'all.csv', content: '' }),
  ).resolves.toBeUndefined();
});
