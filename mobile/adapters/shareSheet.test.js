import { Platform, Share } from 'react-native';

import { shareSheet } from './shareSheet';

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
