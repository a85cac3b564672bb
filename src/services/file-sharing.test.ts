import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { systemFileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { name: 'activity.csv', mimeType: 'text/csv', content: '\uFEFFЯ' };
const FILE_URI = 'file:///mock/cache/shared-files/activity.csv';

it('opens the share sheet with a local file and its type', async () => {
  await systemFileSharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(FILE_URI, {
    mimeType: 'text/csv',
    dialogTitle: 'activity.csv',
  });
});

it('writes the content as UTF-8', async () => {
  await systemFileSharing.shareFile(FILE);

  expect([...(await new File(FILE_URI).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xd0, 0xaf]);
});

it('deletes the previously shared file', async () => {
  await systemFileSharing.shareFile(FILE);

  await systemFileSharing.shareFile({ ...FILE, name: 'utilisation.csv' });

  expect(new File(FILE_URI).exists).toBe(false);
});
