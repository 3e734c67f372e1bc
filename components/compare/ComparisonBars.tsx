import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { colors, radii, spacing } from '@/constants/theme';

import { SIDE_COLORS, type Side } from './sides';

function Bar({ side, fraction }: { side: Side; fraction: number }): ReactElement {
  return (
    <View style={[styles.track, side === 'first' && styles.firstTrack]}>
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: colors[SIDE_COLORS[side]] },
        ]}
      />
    </View>
  );
}

interface ComparisonBarsProps {
  label: string;
  firstValue: number;
  secondValue: number;
  /** The value of a full bar. The default is the larger of the two. */
  maxValue?: number;
}

/** Two bars that grow outwards from the centre. */
export function ComparisonBars({
  label,
  firstValue,
  secondValue,
  maxValue,
}: ComparisonBarsProps): ReactElement {
  const scale = Math.max(maxValue ?? 0, firstValue, secondValue, 1);
  return (
    <View
      accessible
      aria-label={`${label}: ${firstValue}, ${secondValue}`}
      style={styles.comparison}
    >
      <View style={layout.row}>
        <AppText variant="cardTitle" style={styles.value}>
          {firstValue}
        </AppText>
        <AppText variant="secondaryBold" color="textMutedOnSurface" centered style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="cardTitle" style={[styles.value, styles.secondValue]}>
          {secondValue}
        </AppText>
      </View>
      <View style={layout.tightRow}>
        <Bar side="first" fraction={firstValue / scale} />
        <Bar side="second" fraction={secondValue / scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: 2, paddingBottom: spacing.xs },
  value: { minWidth: 52 },
  secondValue: { textAlign: 'right' },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.surfaceDivider },
  firstTrack: { alignItems: 'flex-end' },
  bar: { height: 10, borderRadius: radii.pill },
});
