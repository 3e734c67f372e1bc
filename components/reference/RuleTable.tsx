import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocalize } from '@/components/ui/useLocalize';
import { colors, radii, spacing } from '@/constants/theme';
import type { CoreRule } from '@/logic/ruleset/schema';

/** Added to each column's text length, so that a column of short cells keeps its padding. */
const COLUMN_PADDING_LENGTH = 6;
const MAX_COLUMN_LENGTH = 32;

/** Returns a flex weight that follows the longest cell of the column. */
function getColumnWeight(rows: string[][], columnIndex: number): number {
  const length = Math.max(...rows.map((row) => row[columnIndex]?.length ?? 0));
  return Math.min(length, MAX_COLUMN_LENGTH) + COLUMN_PADDING_LENGTH;
}

export function RuleTable({ table }: { table: NonNullable<CoreRule['table']> }): ReactElement {
  const localize = useLocalize();
  const rows = [table.header, ...table.rows].map((row) =>
    row.map((cell) => (typeof cell === 'string' ? cell : localize(cell))),
  );
  return (
    <View style={styles.table}>
      {rows.map((row, rowIndex) => {
        const isHeader = rowIndex === 0;
        return (
          <View
            key={rowIndex}
            accessible
            style={[
              styles.row,
              rowIndex % 2 === 0 && styles.alternateRow,
              isHeader && styles.headerRow,
            ]}
          >
            {row.map((cell, columnIndex) => (
              <AppText
                key={columnIndex}
                variant="secondaryBold"
                color={isHeader ? 'textOnBackground' : 'textOnSurface'}
                style={{ flex: getColumnWeight(rows, columnIndex) }}
              >
                {cell}
              </AppText>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  alternateRow: { backgroundColor: colors.surfaceSunken },
  headerRow: { backgroundColor: colors.outline },
});
