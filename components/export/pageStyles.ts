import { StyleSheet } from 'react-native';

import { paperColors } from '@/constants/paperColors';
import { spacing } from '@/constants/theme';

/** The parts of the PDF preview follow logic/export/htmlStyles.ts, in the same system font. */
export const pageStyles = StyleSheet.create({
  page: { paddingHorizontal: spacing.lg, backgroundColor: paperColors.paper },
  title: { fontSize: 20, fontWeight: '700', color: paperColors.ink },
  heading: { fontSize: 14, fontWeight: '700', color: paperColors.ink },
  text: { fontSize: 12, color: paperColors.ink },
  detail: { fontSize: 12, color: paperColors.mutedInk },
  bold: { fontWeight: '700' },
});
