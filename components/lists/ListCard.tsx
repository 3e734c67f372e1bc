import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, sizes, spacing } from '@/constants/theme';
import type { ListEvaluation, WarbandList } from '@/logic/lists/types';
import { joinCaption } from '@/logic/text/joinCaption';

import { useWarbandName } from './useWarbandName';

interface ListCardProps {
  list: WarbandList;
  evaluation: ListEvaluation;
  hasGame: boolean;
  onOpen: () => void;
  onOpenMenu: () => void;
  onResumeGame: () => void;
}

export function ListCard({
  list,
  evaluation,
  hasGame,
  onOpen,
  onOpenMenu,
  onResumeGame,
}: ListCardProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { warband, totalPoints, modelCount, status } = evaluation;
  const warbandName = useWarbandName(warband);
  const modelCountText = t('common.models', { count: modelCount });
  const menuLabel = t('lists.menu.open', { name: list.name });
  return (
    <Card flush>
      <View>
        <Pressable
          role="button"
          accessibilityActions={[{ name: 'longpress', label: menuLabel }]}
          onAccessibilityAction={onOpenMenu}
          onPress={onOpen}
          onLongPress={onOpenMenu}
          style={({ pressed }) => [layout.row, styles.summary, pressed && styles.pressed]}
        >
          <Crest warband={warband} width={isCompact ? 42 : 52} />
          <View style={styles.details}>
            <View style={styles.titleRow}>
              <AppText variant="cardTitle" style={layout.fill}>
                {list.name}
              </AppText>
              {!isCompact && <StatusBadge status={status} />}
            </View>
            <AppText variant="secondary" color="textMutedOnSurface">
              {joinCaption([warbandName, !isCompact && modelCountText])}
            </AppText>
            {isCompact && (
              <View style={styles.statusRow}>
                <AppText variant="secondary" color="textMutedOnSurface">
                  {modelCountText}
                </AppText>
                <StatusBadge status={status} />
              </View>
            )}
            <View style={layout.row}>
              {/* The key stops a recycled card from animating from another list's total. */}
              <View key={list.id} style={layout.fill}>
                <Meter value={totalPoints} maxValue={list.pointsBudget} />
              </View>
              <AppText
                variant="rowTitle"
                color={totalPoints > list.pointsBudget ? 'statusError' : 'textOnSurface'}
              >
                {`${totalPoints}/${list.pointsBudget}`}
              </AppText>
            </View>
          </View>
        </Pressable>
        <View style={styles.menu}>
          <IconButton
            icon="more-vert"
            variant="plain"
            color="textMutedOnSurface"
            label={menuLabel}
            onPress={onOpenMenu}
          />
        </View>
      </View>
      {hasGame && (
        <Pressable
          role="button"
          onPress={onResumeGame}
          style={({ pressed }) => [layout.tightRow, styles.game, pressed && layout.pressed]}
        >
          <Icon name="casino" size={20} color="accent" />
          <AppText variant="secondaryBold" color="textOnBackground" style={layout.fill}>
            {t('lists.gameInProgress')}
          </AppText>
          <AppText variant="secondaryBold" color="accent">
            {t('lists.resumeGame')}
          </AppText>
          <Icon name="chevron-right" size={20} color="accent" />
        </Pressable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md + 2, paddingRight: sizes.touchTarget - spacing.sm },
  pressed: { backgroundColor: colors.surfaceSunken },
  details: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  menu: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  game: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    backgroundColor: colors.outline,
  },
});
