import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArchetypeHeader } from '@/components/recruit/ArchetypeHeader';
import { describeRecruitBlock } from '@/components/recruit/describeRecruitBlock';
import { RecruitCard } from '@/components/recruit/RecruitCard';
import { RemainingPoints } from '@/components/recruit/RemainingPoints';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScrollingChipGroup } from '@/components/ui/ScrollingChipGroup';
import { spacing } from '@/constants/theme';
import { useListEdits } from '@/hooks/useListEdits';
import type { EvaluatedList } from '@/hooks/useListEvaluation';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { getRecruitOffers, type RecruitOffer } from '@/logic/lists/recruitment';
import { countArchetype } from '@/logic/lists/validateComposition';
import { ARCHETYPES, type Archetype } from '@/logic/ruleset/constants';
import type { UnitProfile } from '@/logic/ruleset/schema';

import { NotFoundScreen } from '../NotFoundScreen';

/** An archetype is the header of the offers that follow it. */
type CatalogueRow = Archetype | RecruitOffer;

function buildCatalogue(offers: RecruitOffer[], archetypes: Archetype[]): CatalogueRow[] {
  return archetypes.flatMap((archetype) => [
    archetype,
    ...offers.filter(({ profile }) => profile.archetype === archetype),
  ]);
}

export function RecruitScreen({ list, evaluation }: EvaluatedList): ReactElement {
  const { t } = useTranslation();
  const { goBack, returnToEditor } = useScreenNavigation();
  const ruleset = useRuleset();
  const listId = list.id;
  const { addEntry } = useListEdits(listId);
  const [filter, setFilter] = useState<Archetype | 'all'>('all');

  function recruitAndReturn(profile: UnitProfile): void {
    returnToEditor(listId, () => addEntry(profile));
  }

  const { warband, entries, totalPoints } = evaluation;
  if (!warband) return <NotFoundScreen subject="warband" />;
  const offers = getRecruitOffers(evaluation, ruleset);
  const archetypes = ARCHETYPES.filter((archetype) =>
    offers.some(({ profile }) => profile.archetype === archetype),
  );

  return (
    <Screen
      title={t('recruit.title')}
      warband={warband}
      onBack={goBack}
      headerAction={<RemainingPoints totalPoints={totalPoints} pointsBudget={list.pointsBudget} />}
    >
      <View style={[layout.column, styles.filterBar]}>
        <ScrollingChipGroup
          options={[
            { value: 'all', label: t('recruit.all') },
            ...archetypes.map((value) => ({
              value,
              label: t(`common.archetypeGroups.${value}`),
            })),
          ]}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </View>
      <ScreenList
        key={filter}
        data={buildCatalogue(offers, filter === 'all' ? archetypes : [filter])}
        keyExtractor={(row) => (typeof row === 'string' ? `archetype/${row}` : row.profile.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <ArchetypeHeader
              archetype={item}
              warband={warband}
              takenCount={countArchetype(entries, item)}
            />
          ) : (
            <RecruitCard
              profile={item.profile}
              warband={warband}
              price={item.price}
              takenCount={item.takenCount}
              blockReason={describeRecruitBlock(item, t)}
              onRecruitAndReturn={recruitAndReturn}
              onRecruit={addEntry}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterBar: { paddingVertical: spacing.sm },
});
