import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNativeNetwork } from '../createNativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function reportConnection(isConnected: boolean | null) {
  const [listener] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
  listener({ isConnected });
}

it.each([
  { isConnected: true, isOnline: true },
  { isConnected: null, isOnline: true },
  { isConnected: false, isOnline: false },
])(
  'reads isConnected $isConnected as isOnline $isOnline',
  ({ isConnected, isOnline }) => {
    const network = createNativeNetwork();

    reportConnection(isConnected);

    expect(network.isOnline()).toBe(isOnline);
  },
);

it('notifies only when the status changes', () => {
  const listener = jest.fn();
  createNativeNetwork().onChange(listener);

  [true, false, false, true, true].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('turns off the reachability requests to a third party', () => {
  createNativeNetwork();

  const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('reads the status again on foreground', () => {
  createNativeNetwork();

  const [, listener] = (AppState.addEventListener as jest.Mock).mock.lastCall;
  listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
