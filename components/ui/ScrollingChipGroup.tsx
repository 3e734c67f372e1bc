import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';

/** A ChipGroup in one row that scrolls sideways, across the padding of the content column. */
export function ScrollingChipGroup<Value extends string>(
  props: ChipGroupProps<Value>,
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  // In a column, the group stretches to the full width when the chips are narrower than that.
  content: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: spacing.lg },
});
