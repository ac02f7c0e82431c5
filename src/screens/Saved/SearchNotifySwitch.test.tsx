import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';

import { arrangeShopper } from '../../../__tests__/support/alerts';
import { launchApp } from '../../../__tests__/support/app';
import { server } from '../../../__tests__/support/server';

test('a local-only search asks for a home ZIP code before it can notify', async () => {
  const { account, device } = await arrangeShopper();
  const search = {
    id: randomUUID(),
    query: 'slate',
    filters: { local: true },
    updated_at: new Date().toISOString(),
  };
  await server.put('/saved-searches', { items: [search] }, account);
  launchApp({ device, path: '/app/saved?segment=searches' });

  fireEvent(await screen.findByLabelText(/^Notify me/), 'valueChange', true);

  expect(await screen.findByText(/^Add your home ZIP code/)).toBeOnTheScreen();
});
