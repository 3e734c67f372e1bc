import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { colors, spacing } from '@/constants/theme';
import type { ListEvaluation, WarbandList } from '@/logic/lists/types';

import { SIDE_COLORS, type Side } from './sides';

interface ListSlotProps {
  side: Side;
  selection: { list: WarbandList; evaluation: ListEvaluation } | null;
  onPress: () => void;
}

/** One of the two compared lists. Its stripe has the colour of its bars. */
export function ListSlot({ side, selection, onPress }: ListSlotProps): ReactElement {
  const { t } = useTranslation();
  const prompt = side === 'first' ? t('compare.pickFirst') : t('compare.pickSecond');
  return (
    <PressableCard
      aria-label={selection ? t('compare.change', { name: selection.list.name }) : prompt}
      onPress={onPress}
      style={styles.slot}
    >
      <View style={[styles.stripe, { backgroundColor: colors[SIDE_COLORS[side]] }]} />
      {selection ? (
        <>
          <View style={styles.changeIcon}>
            <Icon name="swap-horiz" size={20} color="textMutedOnSurface" />
          </View>
          <Crest warband={selection.evaluation.warband} width={44} />
          <AppText variant="rowTitle" centered style={styles.name}>
            {selection.list.name}
          </AppText>
          <StatusBadge status={selection.evaluation.status} />
        </>
      ) : (
        <>
          <Icon name="add-circle" size={40} color={SIDE_COLORS[side]} />
          <AppText variant="secondaryBold" centered>
            {prompt}
          </AppText>
        </>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, right: 0, left: 0, height: 7 },
  changeIcon: { position: 'absolute', top: spacing.md, right: spacing.sm },
  name: { alignSelf: 'stretch' },
});
