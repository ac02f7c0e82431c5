import { Platform, Share } from 'react-native';

import { sharing } from './sharing.adapter';

const link = { title: 'Slate 11', url: 'https://l.example/app/deals/1' };

test('the share sheet gets the title and the link, each once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareLink(link);

  expect(share.mock.lastCall[0]).toEqual(
    Platform.select({
      ios: { message: link.title, url: link.url },
      android: { title: link.title, message: `${link.title}\n${link.url}` },
    }),
  );
});

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'dismissed'],
])('the action %s resolves to %s', async (action, expected) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await sharing.shareLink(link)).toBe(expected);
});
