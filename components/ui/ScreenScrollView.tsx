import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

import { BottomInsetContext } from './BottomInsetContext';
import { layout } from './layout';

/** The footer's height plus room for an error message under the focused field. */
const KEYBOARD_CLEARANCE = 130;

/** The scrolling content column of a Screen, with a gap between its children. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = use(BottomInsetContext) + spacing.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** A ScreenScrollView that keeps the focused field above the keyboard and the footer. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
