import type { i18n } from 'i18next';

import type { PushMessage } from '../../api';
import { createClient } from '../../api/client';
import { createI18n } from '../../libs/i18n';
import { buildNotificationPath } from '../../libs/utils/alerts';
import type { Adapters } from '../../types/adapters';
import { createHttpClient } from '../http.service';
import { createPushInbox } from './inbox';

const INSTALLATION_ID_KEY = 'lowtag.installationId';

/** Returns the device token: a random id that lasts until the app is uninstalled. */
export async function getInstallationId({
  idGenerator,
  storage,
}: Adapters): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const id = idGenerator.generateId();
  await storage.setItem(INSTALLATION_ID_KEY, id);
  return id;
}

export function showPushMessage(
  { configuration, notifications }: Adapters,
  { t }: i18n,
  message: PushMessage,
): Promise<void> {
  return notifications.showNotification({
    id: message.id,
    title: message.title,
    body: message.body,
    url: configuration.publicUrl + buildNotificationPath(message),
    channelName: t('alerts:channelName'),
  });
}

/** Android's headless task: shows new messages while no app instance exists. */
export function showPendingPushMessages(adapters: Adapters): Promise<void> {
  // The system starts the task only while a network is available.
  const axios = createHttpClient(adapters.configuration.apiUrl, () => true);
  const client = createClient({ axios, throwOnError: true });
  const translator = createI18n();
  return createPushInbox(adapters, client).fetchMessages(message =>
    showPushMessage(adapters, translator, message),
  );
}
