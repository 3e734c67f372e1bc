import 'react-native-gesture-handler/jestSetup';

import type { ReactNode } from 'react';

// expo-router's testing library installs Reanimated's mock, which lacks this component.
Object.assign(jest.requireActual<object>('react-native-reanimated/mock'), {
  LayoutAnimationConfig: ({ children }: { children: ReactNode }) => children,
});
