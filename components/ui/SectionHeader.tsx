import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { layout } from './layout';

interface SectionHeaderProps {
  title: string;
  /** Text at the end of the rule, such as a count. */
  detail?: string;
  /** Controls at the end of the rule. */
  children?: ReactNode;
}

export function SectionHeader({ title, detail, children }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, !children && styles.withoutControls]}>
      <AppText role="heading" variant="sectionHeader" color="accent" style={layout.shrink}>
        {title}
      </AppText>
      <View style={styles.rule} />
      {detail !== undefined && (
        <AppText variant="secondary" color="textMutedOnBackground">
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  withoutControls: { paddingTop: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
});
