import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { colors, radii, typography } from '@/constants/theme';
import { STAT_KEYS } from '@/logic/ruleset/constants';
import type { StatLine } from '@/logic/ruleset/schema';

/** Nine cells must fit a 320 pt screen at any font scale. */
const MAX_FONT_SCALE = 1.25;

interface StatBlockProps {
  stats: StatLine;
  size?: 'regular' | 'large';
  dimmed?: boolean;
}

export function StatBlock({
  stats,
  size = 'regular',
  dimmed = false,
}: StatBlockProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.table}>
      {STAT_KEYS.map((statKey, index) => (
        <View
          key={statKey}
          accessible
          aria-label={`${t(`common.statNames.${statKey}`)} ${stats[statKey]}`}
          style={[
            styles.cell,
            index % 2 === 1 && styles.alternateCell,
            dimmed && styles.dimmedCell,
          ]}
        >
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.heading, dimmed && styles.dimmedHeading]}
          >
            {t(`common.stats.${statKey}`)}
          </Text>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles[size]}>
            {stats[statKey]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
  },
  cell: { flex: 1, backgroundColor: colors.surfaceRaised },
  alternateCell: { backgroundColor: colors.surfaceSunken },
  dimmedCell: { backgroundColor: colors.surfaceDisabled },
  heading: {
    ...typography.caption,
    color: colors.textOnBackground,
    paddingVertical: 1,
    textAlign: 'center',
    backgroundColor: colors.outline,
  },
  dimmedHeading: { backgroundColor: colors.outlineDisabled },
  regular: {
    ...typography.rowTitle,
    color: colors.textOnSurface,
    paddingVertical: 1,
    textAlign: 'center',
  },
  large: {
    ...typography.cardTitle,
    color: colors.textOnSurface,
    paddingVertical: 5,
    textAlign: 'center',
  },
});
