import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Crown } from '@/components/ui/Crown';
import { Divider } from '@/components/ui/Divider';
import { layout } from '@/components/ui/layout';
import { useLocalize } from '@/components/ui/useLocalize';
import { colors } from '@/constants/theme';
import { areAllOutOfAction, getModelStates, getMountStates } from '@/logic/gameSession/modelStates';
import type { Wound } from '@/logic/gameSession/schema';
import { getEntryRuleTexts, getRuleTexts } from '@/logic/lists/entryRules';
import type { EvaluatedEntry } from '@/logic/lists/types';
import type { ChipItem } from '@/logic/reference/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { Warband } from '@/logic/ruleset/schema';

import { ModelSection } from './ModelSection';
import { UnknownOptionChips } from './UnknownOptionChips';

export interface PlayEntryCardProps {
  entry: EvaluatedEntry;
  warband: Warband | null;
  ruleset: Ruleset;
  lostWounds: readonly Wound[];
  onToggleWound: (wound: Wound) => void;
  onOpenItem: (item: ChipItem) => void;
}

export function PlayEntryCard({
  entry,
  warband,
  ruleset,
  lostWounds,
  onToggleWound,
  onOpenItem,
}: PlayEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { profile, mount } = entry;
  const { modelName, quantity } = entry.source;
  const profileName = localize(entry.name);
  const countedName = quantity > 1 ? `${quantity}× ${profileName}` : profileName;
  const modelStates = getModelStates(entry, lostWounds);
  const mountStates = getMountStates(entry, lostWounds);
  const isOutOfAction = areAllOutOfAction(modelStates);

  function getCaption(): string {
    if (!profile) return t('common.removedProfile');
    return modelName ? countedName : t(`common.archetypes.${profile.archetype}`);
  }

  return (
    <Card style={[layout.stack, isOutOfAction && styles.dimmedCard]}>
      <ModelSection
        subject={profile}
        warband={warband}
        size="large"
        title={modelName || countedName}
        marker={entry.isWarleader && <Crown />}
        caption={getCaption()}
        name={modelName || profileName}
        states={modelStates}
        isOutOfAction={isOutOfAction}
        rules={getEntryRuleTexts(entry, ruleset)}
        onToggleWound={onToggleWound}
        onOpenItem={onOpenItem}
      />
      {mount && (
        <>
          <Divider />
          <ModelSection
            subject={mount}
            warband={warband}
            size="regular"
            title={localize(mount.name)}
            caption={t('common.optionGroups.mount')}
            name={localize(mount.name)}
            states={mountStates}
            isOutOfAction={isOutOfAction || areAllOutOfAction(mountStates)}
            rules={getRuleTexts(mount.ruleIds, ruleset)}
            onToggleWound={onToggleWound}
            onOpenItem={onOpenItem}
          />
        </>
      )}
      <UnknownOptionChips options={entry.options} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dimmedCard: { borderColor: colors.outlineDisabled, backgroundColor: colors.surfaceDisabled },
});
