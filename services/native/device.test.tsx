import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import {
  getAppInfo,
  getDeviceLocale,
  keepScreenAwake,
  playHaptic,
  subscribeToForeground,
} from './device';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'fr-CA', regionCode: 'CA', currencyCode: 'CAD' },
    { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
  ],
}));

afterEach(() => {
  Constants.expoConfig = null;
  delete process.env.EXPO_PUBLIC_CHAT_URL;
});

describe('getAppInfo', () => {
  it('reads the version and the edition from the app configuration', () => {
    Constants.expoConfig = {
      name: 'App',
      slug: 'app',
      version: '2.1.0',
      extra: { edition: '1.4' },
    };

    expect(getAppInfo()).toMatchObject({ version: '2.1.0', edition: '1.4' });
  });

  it('returns empty values without a configuration', () => {
    expect(getAppInfo()).toMatchObject({ version: '', edition: '', chatUrl: null });
  });

  it('names the system release, not the Android API level', () => {
    const isAndroid = Platform.OS === 'android';
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isAndroid ? 36 : '26.1');
    jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Release: '16' } as never);

    expect(getAppInfo().operatingSystem).toBe(isAndroid ? 'Android 16' : 'iOS 26.1');
  });

  it.each([
    ['https://chat.example.org', 'https://chat.example.org'],
    ['', null],
  ])('reads the chat URL %j as %j', (value, expected) => {
    process.env.EXPO_PUBLIC_CHAT_URL = value;

    expect(getAppInfo().chatUrl).toBe(expected);
  });
});

it('returns the device’s first locale', () => {
  expect(getDeviceLocale()).toEqual({ languageTag: 'fr-CA', regionCode: 'CA' });
});

describe('subscribeToForeground', () => {
  const addEventListener = jest.mocked(AppState.addEventListener);

  it.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ] as const)('on the state %s, calls back %i times', (state, expectedCount) => {
    const onForeground = jest.fn();
    subscribeToForeground(onForeground);

    addEventListener.mock.lastCall?.[1](state);

    expect(onForeground).toHaveBeenCalledTimes(expectedCount);
  });

  it('removes its listener on unsubscribe', () => {
    const remove = jest.fn();
    addEventListener.mockReturnValueOnce({ remove });

    subscribeToForeground(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['selection', Haptics.selectionAsync, []],
  ['impact', Haptics.impactAsync, ['medium']],
  ['error', Haptics.notificationAsync, ['error']],
] as const)('plays the %s haptic', (effect, nativeFunction, expectedArguments) => {
  playHaptic(effect);

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

it('keeps the screen awake until released', () => {
  const releaseScreen = keepScreenAwake();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('play');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseScreen();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('play');
});

it.each([
  ['a haptic', Haptics.selectionAsync, () => playHaptic('selection')],
  ['activating keep-awake', activateKeepAwakeAsync, () => keepScreenAwake()],
  ['deactivating keep-awake', deactivateKeepAwake, () => keepScreenAwake()()],
])('handles the rejection of %s', async (_, nativeFunction, runEffect) => {
  const rejection = Promise.reject(new Error('Not available'));
  const handleRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(nativeFunction).mockReturnValueOnce(rejection);

  runEffect();

  await expect(handleRejection.mock.results[0]?.value).resolves.toBeUndefined();
});
