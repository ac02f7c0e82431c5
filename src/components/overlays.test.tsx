import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { createFakeAdapters } from '../../dev/fakes';
import { createDependencies } from '../stores/dependencies';
import { AppProviders } from './AppProviders';
import { BottomSheet } from './BottomSheet';
import { ConfirmDialog } from './ConfirmDialog';

function renderComponent(element) {
  const dependencies = createDependencies(createFakeAdapters());
  render(<AppProviders dependencies={dependencies}>{element}</AppProviders>);
  return toast =>
    act(() => dependencies.stores.toast.getState().showToast(toast));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast is announced', () => {
  const showToast = renderComponent(null);

  showToast({ message: 'Saved' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});

test('a toast disappears after three seconds', () => {
  const showToast = renderComponent(null);
  showToast({ message: 'Saved' });

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast is rendered inside an open sheet', () => {
  const showToast = renderComponent(
    <BottomSheet isVisible title="Filters" onClose={jest.fn()} />,
  );

  showToast({ message: 'Saved' });

  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Saved'),
  ).toBeOnTheScreen();
});

test("Android's back button closes a sheet", () => {
  const onClose = jest.fn();
  renderComponent(<BottomSheet isVisible title="Filters" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet inside a sheet is a second modal only on Android', () => {
  renderComponent(
    <BottomSheet isVisible title="Coupon" onClose={jest.fn()}>
      <BottomSheet isVisible title="Go to store" onClose={jest.fn()} />
    </BottomSheet>,
  );

  expect(screen.getByText('Go to store')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 2,
  );
});

test.each([
  ['Delete', 'onConfirm'],
  ['Cancel', 'onCancel'],
])('the %s button of a dialog calls %s', (name, callbackName) => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderComponent(
    <ConfirmDialog
      isVisible
      title="Delete list?"
      message="This is permanent."
      confirmLabel="Delete"
      {...callbacks}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name }));

  expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
});
