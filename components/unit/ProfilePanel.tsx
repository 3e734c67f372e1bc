import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { layout } from '@/components/ui/layout';
import { Portrait } from '@/components/ui/Portrait';
import { StatBlock } from '@/components/ui/StatBlock';
import { useLocalize } from '@/components/ui/useLocalize';
import { spacing } from '@/constants/theme';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { UnitProfile, Warband } from '@/logic/ruleset/schema';
import { joinCaption } from '@/logic/text/joinCaption';

import { RuleRows } from './RuleRows';

interface ProfilePanelProps {
  profile: UnitProfile;
  warband: Warband | null;
  ruleset: Ruleset;
  /** True when the screen's title is the model's name and not the profile's. */
  showsProfileName: boolean;
}

export function ProfilePanel({
  profile,
  warband,
  ruleset,
  showsProfileName,
}: ProfilePanelProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const archetypeName = t(`common.archetypes.${profile.archetype}`);
  const details = [
    t('unit.baseCost', { points: t('common.points', { count: profile.cost }) }),
    profile.modelsPerEntry > 1 && t('common.models', { count: profile.modelsPerEntry }),
  ];
  return (
    <FramedPanel>
      <View style={layout.row}>
        <Portrait subject={profile} warband={warband} size={52} />
        <View style={layout.fill}>
          <AppText variant="cardTitle">
            {showsProfileName ? `${localize(profile.name)} · ${archetypeName}` : archetypeName}
          </AppText>
          <AppText variant="secondary" color="textMutedOnSurface">
            {joinCaption(details)}
          </AppText>
        </View>
      </View>
      <StatBlock stats={profile.stats} size="large" />
      {profile.ruleIds.length > 0 && (
        <View style={styles.rules}>
          <RuleRows ruleIds={profile.ruleIds} ruleset={ruleset} />
        </View>
      )}
    </FramedPanel>
  );
}

const styles = StyleSheet.create({
  rules: { marginVertical: -spacing.sm },
});
