import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { PulseOnChange } from '@/components/ui/PulseOnChange';
import { Stepper } from '@/components/ui/Stepper';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, radii, spacing } from '@/constants/theme';
import { FIRST_ROUND, MAX_ROUND } from '@/logic/gameSession/schema';
import type { GameSummary } from '@/logic/gameSession/summarizeGame';

/** The panel does not scroll, so larger text would leave too little room for the cards. */
const MAX_FONT_SCALE = 1.3;

interface GameSummaryPanelProps {
  summary: GameSummary;
  round: number;
  onChangeRound: (round: number) => void;
}

function RoutStatus({ lossesUntilRoutTest }: { lossesUntilRoutTest: number }): ReactElement {
  const { t } = useTranslation();
  const isDue = lossesUntilRoutTest === 0;
  const color = isDue ? 'textOnBackground' : 'textMutedOnSurface';
  useAnnouncement(isDue ? t('play.routTestDue') : undefined);
  return (
    <View style={[layout.tightRow, styles.routStatus, isDue && styles.dueRoutStatus]}>
      <Icon name={isDue ? 'warning' : 'flag'} size={16} color={color} />
      <AppText
        variant="secondaryBold"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={layout.shrink}
      >
        {isDue
          ? t('play.routTestDue')
          : t('play.lossesUntilRoutTest', { count: lossesUntilRoutTest })}
      </AppText>
    </View>
  );
}

export function GameSummaryPanel({
  summary,
  round,
  onChangeRound,
}: GameSummaryPanelProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { modelCount, remainingModelCount, lostPoints, lossesUntilRoutTest } = summary;
  return (
    <FramedPanel style={styles.panel}>
      <View style={layout.tightRow}>
        <View accessible style={styles.counts}>
          <PulseOnChange value={remainingModelCount}>
            <AppText
              variant={isCompact ? 'rowTitle' : 'cardTitle'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t(isCompact ? 'play.remainingModelsCompact' : 'play.remainingModels', {
                remaining: remainingModelCount,
                total: modelCount,
              })}
            </AppText>
          </PulseOnChange>
          <AppText
            variant={isCompact ? 'caption' : 'secondary'}
            color="textMutedOnSurface"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('play.lostPoints', { count: lostPoints })}
          </AppText>
        </View>
        <Stepper
          caption={t('play.round')}
          value={round}
          minValue={FIRST_ROUND}
          maxValue={MAX_ROUND}
          decreaseLabel={t('play.previousRound')}
          increaseLabel={t('play.nextRound')}
          onChange={onChangeRound}
        />
      </View>
      {lossesUntilRoutTest !== null && <RoutStatus lossesUntilRoutTest={lossesUntilRoutTest} />}
    </FramedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md },
  counts: { flex: 1, alignItems: 'flex-start' },
  routStatus: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSunken,
  },
  dueRoutStatus: { backgroundColor: colors.statusError },
});
