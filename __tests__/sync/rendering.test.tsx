import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { AppProviders } from '../../src/components/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { startDependencies } from '../../src/stores/dependencies';
import { arrangeShopper, createAlerts } from '../support/alerts';
import { createList } from '../support/lists';
import { launchDevice } from './device';

let stopDependencies: () => void;

afterEach(() => stopDependencies());

/** Renders the app as `App` does, and returns the stores that `App` keeps private. */
async function launchProfiledApp(getPath: (listId: string) => string) {
  const { product, account, device } = await arrangeShopper();
  await createAlerts(account, { product_id: product.id });
  const items = [product];
  const { listId } = await createList({ items, session: account, device });
  device.incomingLinks.initialUrl =
    device.configuration.publicUrl + getPath(listId);
  const { dependencies, synchronize } = await launchDevice(device);
  stopDependencies = startDependencies(dependencies);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <AppProviders dependencies={dependencies}>
        <RootNavigator />
      </AppProviders>
    </Profiler>,
  );
  return { queryClient: dependencies.queryClient, synchronize, onRender };
}

test.each([
  ['a list', (id: string) => `/app/lists/${id}`, '$320.00 at Voltmart'],
  ['the lists', () => '/app/saved', 'Groceries'],
  ['the alerts', () => '/app/saved?segment=alerts', 'Active'],
])('an unchanged poll re-renders nothing on %s', async (_, getPath, text) => {
  const { queryClient, synchronize, onRender } =
    await launchProfiledApp(getPath);
  await screen.findByText(text);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(synchronize);
  onRender.mockClear();

  await act(synchronize);

  expect(onRender).not.toHaveBeenCalled();
});
