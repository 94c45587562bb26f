import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('passes the URL in the field that the platform shares', async () => {
  const url = 'https://guzhi.example/share/event/1';
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareLink({ title: '周五羽毛球', url });

  expect(Share.share.mock.lastCall[0]).toEqual(
    Platform.select({
      ios: { url },
      android: { title: '周五羽毛球', message: `周五羽毛球\n${url}` },
    }),
  );
});

test('shares a file that holds only the latest text', async () => {
  const options = { fileName: 'data.json', mimeType: 'application/json' };
  await shareSheet.shareFile({ ...options, text: '{"name":"An earlier, longer text"}' });

  await shareSheet.shareFile({ ...options, text: '{"name":"小梅"}' });

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('application/json');
  expect(await new File(uri).text()).toBe('{"name":"小梅"}');
});
