import { AppState } from 'react-native';
import { createNativeLifecycle } from '../createNativeLifecycle';

function emitAppStates(states) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  states.forEach(state => listener(state));
}

it.each([
  [
    ['inactive', 'background', 'inactive', 'active'],
    ['background', 'foreground'],
  ],
  [['inactive', 'active'], []],
  [['background', 'background'], ['background']],
])('turns the app states %j into the events %j', (states, expectedEvents) => {
  const lifecycle = createNativeLifecycle();
  const events = [];
  lifecycle.onForeground(() => events.push('foreground'));
  lifecycle.onBackground(() => events.push('background'));

  emitAppStates(states);

  expect(events).toEqual(expectedEvents);
});

it.each([
  ['inactive', true],
  ['background', false],
])('in the app state %s, isForeground is %s', (state, expectedValue) => {
  const lifecycle = createNativeLifecycle();

  emitAppStates([state]);

  expect(lifecycle.isForeground()).toBe(expectedValue);
});
