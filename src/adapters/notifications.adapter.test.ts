import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createFakeStorage } from '../../dev/fakes/storage.fake';
import { createNotifications } from './notifications.adapter';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  AndroidStyle: { BIGTEXT: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  cancelDisplayedNotifications: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const url = 'lowtag://products/1';
const priceDrop = {
  id: 'n1',
  title: 'Slate 11',
  body: 'Now $279.00',
  url,
  channelName: 'Price alerts',
};

function emitEvent(subscriptionName, type = EventType.PRESS) {
  const [handler] = notifee[subscriptionName].mock.lastCall;
  return handler({ type, detail: { notification: { data: { url } } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('showNotification', () => {
  test('an id that arrives twice at once is shown once', async () => {
    const { showNotification } = createNotifications(createFakeStorage());

    await Promise.all([priceDrop, priceDrop].map(showNotification));

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('an id is not shown again after a restart', async () => {
    const storage = createFakeStorage();
    await createNotifications(storage).showNotification(priceDrop);

    await createNotifications(storage).showNotification(priceDrop);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('an id whose display failed is shown on the next attempt', async () => {
    const { showNotification } = createNotifications(createFakeStorage());
    notifee.displayNotification.mockRejectedValueOnce(new Error('Failed'));
    await expect(showNotification(priceDrop)).rejects.toThrow('Failed');

    await showNotification(priceDrop);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('markup in a title stays text', async () => {
    const { showNotification } = createNotifications(createFakeStorage());

    await showNotification({ ...priceDrop, title: '<b>R&D' });

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
      Platform.select({ ios: '<b>R&D', android: '&lt;b>R&amp;D' }),
    );
  });
});

test('clearing waits for a display that is in progress', async () => {
  const notifications = createNotifications(createFakeStorage());
  const calls = [];
  notifee.displayNotification.mockImplementationOnce(() => calls.push('show'));
  notifee.cancelDisplayedNotifications.mockImplementationOnce(() =>
    calls.push('clear'),
  );
  notifications.showNotification(priceDrop);

  await notifications.clearNotifications();

  expect(calls).toEqual(['show', 'clear']);
});

describe('presses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'a press from %s reports its link',
    async subscriptionName => {
      const listener = jest.fn();
      createNotifications(createFakeStorage()).subscribeToPresses(listener);

      await emitEvent(subscriptionName);

      expect(listener.mock.calls).toEqual([[url]]);
    },
  );

  test('a dismissal reports nothing', async () => {
    const listener = jest.fn();
    createNotifications(createFakeStorage()).subscribeToPresses(listener);

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a press before the first subscription is delivered to it', async () => {
    const notifications = createNotifications(createFakeStorage());
    const listener = jest.fn();
    await emitEvent('onForegroundEvent');

    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[url]]);
  });

  test('the press that launched the app is the initial URL', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: { data: { url } },
    });

    const { getInitialUrl } = createNotifications(createFakeStorage());

    expect(await getInitialUrl()).toBe(url);
  });

  test('a press read as the initial URL is not delivered again', async () => {
    const notifications = createNotifications(createFakeStorage());
    const listener = jest.fn();
    await emitEvent('onBackgroundEvent');
    await notifications.getInitialUrl();

    notifications.subscribeToPresses(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
