import { AppState } from 'react-native';
import { createAppLifecycle } from './appLifecycle';

it('notifies only when the app becomes active', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) emitState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});
