import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

// By default netinfo polls a third-party URL on iOS. This must precede the first subscription,
// because reconfiguring drops the listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `isConnected` is null while unknown, which counts as online so that a request is attempted. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const connectivity: Connectivity = {
  isOnline: () => NetInfo.fetch().then(isConnected, () => true),

  subscribe(onChange) {
    // netinfo also emits changes of detail, such as signal strength. Each would start a flush of
    // the feedback queue and use one of a message's attempts.
    let wasOnline: boolean | undefined;
    return NetInfo.addEventListener((state) => {
      if (isConnected(state) === wasOnline) return;
      wasOnline = isConnected(state);
      onChange(wasOnline);
    });
  },
};
