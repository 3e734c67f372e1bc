import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The screen's content column: padded on a phone, centred on a tablet. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
