import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

/** A cost at the end of a row: the figure above its unit. */
export function PointsLabel({ points }: { points: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <AppText variant="cardTitle">{points}</AppText>
      <AppText variant="caption" color="textOnDisabledSurface" style={styles.unit}>
        {t('common.pointsUnit', { count: points })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'flex-end' },
  unit: { marginTop: -3 },
});
