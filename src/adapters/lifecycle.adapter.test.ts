import { AppState } from 'react-native';

import { lifecycle } from './lifecycle.adapter';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the state %s reports isActive %s', (state, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenLastCalledWith(expected);
  expect(lifecycle.isActive()).toBe(expected);
});

test('a new listener receives the current state', () => {
  const listener = jest.fn();
  AppState.currentState = 'active';

  lifecycle.subscribe(listener);

  expect(listener.mock.calls).toEqual([[true]]);
});
