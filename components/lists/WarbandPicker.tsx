import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatModelRange } from '@/components/reference/formatters';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { useLocalize } from '@/components/ui/useLocalize';
import { colors, spacing } from '@/constants/theme';
import type { Warband } from '@/logic/ruleset/schema';

interface WarbandPickerProps {
  warbands: Warband[];
  selectedWarband: Warband | null;
  onSelect: (warbandId: string) => void;
}

export function WarbandPicker({
  warbands,
  selectedWarband,
  onSelect,
}: WarbandPickerProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const isCompact = useIsCompact();
  return (
    <>
      <View role="radiogroup" aria-label={t('listForm.warband')} style={styles.grid}>
        {warbands.map((warband) => {
          const isSelected = warband === selectedWarband;
          return (
            <PressableCard
              key={warband.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(warband.id)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Crest warband={warband} width={isCompact ? 40 : 48} />
              <AppText variant="smallTitle" maxFontSizeMultiplier={1.2} centered>
                {localize(warband.name)}
              </AppText>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon name="check-circle" size={18} color="link" />
                </View>
              )}
            </PressableCard>
          );
        })}
      </View>
      {selectedWarband && (
        <AppText variant="secondary" color="textMutedOnBackground" centered>
          {`${localize(selectedWarband.description)} ${formatModelRange(selectedWarband, t)}.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm + 2,
    rowGap: spacing.md + 2,
  },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
  selectedTile: {
    borderColor: colors.selection,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 0 0 3px ${colors.selectionHighlight}, 0 0 14px ${colors.selection}`,
  },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
