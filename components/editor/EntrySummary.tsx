import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Crown } from '@/components/ui/Crown';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { PointsLabel } from '@/components/ui/PointsLabel';
import { Portrait } from '@/components/ui/Portrait';
import { useLocalize } from '@/components/ui/useLocalize';
import type { EvaluatedEntry } from '@/logic/lists/types';
import type { Warband } from '@/logic/ruleset/schema';

import { getEntryTitle, summarizeOptions } from './entryText';

interface EntrySummaryProps {
  entry: EvaluatedEntry;
  warband: Warband | null;
  hasError: boolean;
}

/** An entry's portrait, name, archetype, options and cost, in one row. */
export function EntrySummary({ entry, warband, hasError }: EntrySummaryProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { profile, source } = entry;
  const details = [
    source.modelName && localize(entry.name),
    summarizeOptions(entry.options, t, localize),
  ].filter(Boolean);
  return (
    <View style={layout.row}>
      <Portrait subject={profile} warband={warband} />
      <View style={layout.fill}>
        <View style={layout.tightRow}>
          <AppText variant="rowTitle" style={layout.shrink}>
            {getEntryTitle(entry, localize)}
          </AppText>
          {entry.isWarleader && <Crown />}
          {hasError && (
            <View accessible role="img" aria-label={t('editor.entryHasError')}>
              <Icon name="error" size={20} color="statusError" />
            </View>
          )}
        </View>
        <AppText variant="secondary" color="textMutedOnSurface">
          <AppText variant="secondaryBold" color={profile ? 'textMutedOnSurface' : 'statusError'}>
            {profile ? t(`common.archetypes.${profile.archetype}`) : t('common.removedProfile')}
          </AppText>
          {details.map((detail) => `\u00a0· ${detail}`).join('')}
        </AppText>
      </View>
      <PointsLabel points={entry.cost} />
    </View>
  );
}
