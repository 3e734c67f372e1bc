import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const netInfo = jest.mocked(NetInfo);

function buildState(isConnected: boolean | null): NetInfoState {
  // On iOS, isInternetReachable stays false while the probe is off.
  return { isConnected, isInternetReachable: false } as NetInfoState;
}

it('turns off the reachability probe on import', () => {
  expect(netInfo.configure.mock.calls[0]?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as online %s', async (isConnected, expected) => {
  netInfo.fetch.mockResolvedValueOnce(buildState(isConnected));

  expect(await connectivity.isOnline()).toBe(expected);
});

it('reports online when netinfo fails', async () => {
  netInfo.fetch.mockRejectedValueOnce(new Error('Native module failed'));

  expect(await connectivity.isOnline()).toBe(true);
});

it('does not repeat an unchanged state to a subscriber', () => {
  const onChange = jest.fn();
  connectivity.subscribe(onChange);
  const emitState = netInfo.addEventListener.mock.lastCall?.[0];

  for (const isConnected of [false, true, true, false]) emitState?.(buildState(isConnected));

  expect(onChange.mock.calls).toEqual([[false], [true], [false]]);
});

it('removes the listener on unsubscribe', () => {
  const removeListener = jest.fn();
  netInfo.addEventListener.mockReturnValueOnce(removeListener);

  connectivity.subscribe(jest.fn())();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
