import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatPointsChange,
  getEntryName,
  getEntryTitle,
  summarizeOptions,
} from '@/components/editor/entryText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Portrait } from '@/components/ui/Portrait';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocalize, type Localize } from '@/components/ui/useLocalize';
import { spacing } from '@/constants/theme';
import {
  compareEntries,
  getExtraOptions,
  type EntryDifference,
} from '@/logic/comparison/compareEntries';
import { getOptionName } from '@/logic/lists/optionName';

import type { EvaluationPair } from './ComparisonFigures';

const BADGES = {
  added: { tone: 'success', icon: 'add' },
  removed: { tone: 'error', icon: 'remove' },
  changed: { tone: 'info', icon: 'swap-horiz' },
} as const;

function describeDifference(difference: EntryDifference, t: TFunction, localize: Localize): string {
  if (difference.type !== 'changed') return summarizeOptions(difference.entry.options, t, localize);
  const { entry, previousEntry } = difference;
  const quantities = { before: previousEntry.source.quantity, after: entry.source.quantity };
  return [
    entry.source.modelName !== previousEntry.source.modelName &&
      t('compare.nameChange', { name: getEntryName(previousEntry, localize) }),
    quantities.before !== quantities.after && t('compare.quantityChange', quantities),
    entry.isWarleader !== previousEntry.isWarleader &&
      `${entry.isWarleader ? '+' : '−'}${t('common.warleader')}`,
    ...getExtraOptions(entry, previousEntry).map(
      (option) => `+${getOptionName(option, t, localize)}`,
    ),
    ...getExtraOptions(previousEntry, entry).map(
      (option) => `−${getOptionName(option, t, localize)}`,
    ),
  ]
    .filter(Boolean)
    .join(', ');
}

function getPointsChange(difference: EntryDifference): number {
  if (difference.type === 'changed') return difference.entry.cost - difference.previousEntry.cost;
  return difference.type === 'added' ? difference.entry.cost : -difference.entry.cost;
}

/** Lists what the second list adds, changes and removes. Both are of the same warband. */
export function EntryDifferences({ first, second }: EvaluationPair): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const differences = compareEntries(first.entries, second.entries);
  return (
    <>
      <SectionHeader title={t('compare.differences')} detail={String(differences.length)} />
      {differences.length === 0 && (
        <AppText color="textMutedOnBackground">{t('compare.sameEntries')}</AppText>
      )}
      {differences.map((difference, index) => {
        const description = describeDifference(difference, t, localize);
        return (
          <Card key={index} accessible style={layout.row}>
            <Portrait
              subject={difference.entry.profile}
              warband={second.warband}
              size={40}
              dimmed={difference.type === 'removed'}
            />
            <View style={layout.fill}>
              <AppText variant="rowTitle">{getEntryTitle(difference.entry, localize)}</AppText>
              {description !== '' && (
                <AppText variant="secondary" color="textMutedOnSurface">
                  {description}
                </AppText>
              )}
            </View>
            <View style={styles.effect}>
              <Badge
                {...BADGES[difference.type]}
                label={t(`compare.changeTypes.${difference.type}`)}
              />
              <AppText variant="rowTitle">
                {formatPointsChange(getPointsChange(difference), t)}
              </AppText>
            </View>
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  effect: { alignItems: 'flex-end', gap: spacing.xs },
});
