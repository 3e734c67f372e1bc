import type { ReactElement } from 'react';

import { EntryProblems } from '@/components/unit/EntryProblems';
import { OptionSections } from '@/components/unit/OptionSections';
import { ProfilePanel } from '@/components/unit/ProfilePanel';
import { RoleCard } from '@/components/unit/RoleCard';
import { useListEdits } from '@/hooks/useListEdits';
import { useRuleset } from '@/hooks/useRuleset';
import { getOptionGroups } from '@/logic/lists/optionGroups';
import type { EvaluatedEntry, ListEvaluation, OptionReference } from '@/logic/lists/types';
import type { UnitProfile } from '@/logic/ruleset/schema';

interface UnitOptionsProps {
  listId: string;
  evaluation: ListEvaluation;
  entry: EvaluatedEntry;
  profile: UnitProfile;
}

/** The body of the Unit editor, for an entry whose profile exists. */
export function UnitOptions({
  listId,
  evaluation,
  entry,
  profile,
}: UnitOptionsProps): ReactElement {
  const ruleset = useRuleset();
  const edits = useListEdits(listId);
  const { id: entryId, source } = entry;

  function addOption(option: OptionReference): void {
    edits.addOption(entryId, option);
  }

  function removeOptions(options: OptionReference[]): void {
    edits.removeOptions(entryId, options);
  }

  return (
    <>
      <ProfilePanel
        profile={profile}
        warband={evaluation.warband}
        ruleset={ruleset}
        showsProfileName={source.modelName !== ''}
      />
      <EntryProblems entryId={entryId} evaluation={evaluation} onRemove={removeOptions} />
      <RoleCard
        profile={profile}
        quantity={source.quantity}
        isWarleader={source.isWarleader}
        onChangeQuantity={(quantity) => edits.setQuantity(entryId, quantity)}
        onChangeWarleader={(isWarleader) => edits.setWarleader(entryId, isWarleader)}
      />
      <OptionSections
        groups={getOptionGroups(profile, ruleset)}
        entry={entry}
        ruleset={ruleset}
        onAdd={addOption}
        onRemove={removeOptions}
      />
    </>
  );
}
