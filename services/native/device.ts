import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import type { AppInfo, DeviceLocale, HapticEffect, Unsubscribe } from '../types';

const KEEP_AWAKE_TAG = 'play';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** For effects that a device may lack and that no feature depends on. */
function ignoreFailure(): void {}

export function getAppInfo(): AppInfo {
  return {
    version: Constants.expoConfig?.version ?? '',
    edition: Constants.expoConfig?.extra?.edition ?? '',
    operatingSystem:
      Platform.OS === 'android'
        ? `Android ${Platform.constants.Release}`
        : `iOS ${Platform.Version}`,
    chatUrl: process.env.EXPO_PUBLIC_CHAT_URL || null,
  };
}

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  return { languageTag, regionCode };
}

export function subscribeToForeground(onForeground: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}

export function playHaptic(effect: HapticEffect): void {
  HAPTIC_EFFECTS[effect]().catch(ignoreFailure);
}

export function keepScreenAwake(): Unsubscribe {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreFailure);
  return () => {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreFailure);
  };
}
