import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayIntro } from '@/components/play/PlayIntro';
import { RuleSearchSheet } from '@/components/play/RuleSearchSheet';
import { CoreRuleList } from '@/components/reference/CoreRuleList';
import { ItemSheet } from '@/components/reference/ItemSheet';
import { RuleEntry } from '@/components/reference/RuleEntry';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { spacing } from '@/constants/theme';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import type { EvaluatedList } from '@/hooks/useListEvaluation';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { getRuleTexts } from '@/logic/lists/entryRules';
import { getListRuleItems } from '@/logic/reference/listRuleItems';
import { getCoreRuleItems } from '@/logic/reference/referenceItems';
import type { ChipItem } from '@/logic/reference/types';

import { EndGameButton } from './EndGameButton';
import { TrackedEntryCard } from './TrackedEntryCard';
import { TrackedSummary } from './TrackedSummary';

type Sheet = 'warbandRules' | 'coreRules' | 'search' | ChipItem;

/** Reads the list and never edits it. Rules open in sheets, so the cards keep their position. */
export function PlayScreen({ list, evaluation }: EvaluatedList): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const ruleset = useRuleset();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  useKeepAwakeWhileFocused();

  const { warband, entries } = evaluation;
  const warbandRules = getRuleTexts(warband?.ruleIds ?? [], ruleset);
  const coreRules = getCoreRuleItems(ruleset);
  const closeSheet = (): void => setSheet(null);

  const footer = (
    <>
      {warbandRules.length > 0 && (
        <Button
          label={t('play.warbandRules')}
          icon="shield"
          variant="secondary"
          shape="stacked"
          onPress={() => setSheet('warbandRules')}
          grow
        />
      )}
      {coreRules.length > 0 && (
        <Button
          label={t('play.coreRules')}
          icon="menu-book"
          variant="secondary"
          shape="stacked"
          onPress={() => setSheet('coreRules')}
          grow
        />
      )}
      <EndGameButton listId={list.id} />
    </>
  );

  return (
    <Screen
      title={list.name}
      warband={warband}
      onBack={navigation.goBack}
      headerAction={
        <IconButton
          icon="search"
          label={t('play.search.action')}
          onPress={() => setSheet('search')}
        />
      }
      footer={footer}
    >
      <View style={[layout.column, styles.summary]}>
        <TrackedSummary listId={list.id} evaluation={evaluation} />
      </View>
      <ScreenList
        data={entries}
        keyExtractor={(entry) => entry.id}
        ListHeaderComponent={
          <View style={[layout.column, styles.intro]}>
            <PlayIntro evaluation={evaluation} />
          </View>
        }
        renderItem={({ item: entry }) => (
          // The key stops a recycled cell from animating the previous entry's hearts.
          <TrackedEntryCard
            key={entry.id}
            listId={list.id}
            entry={entry}
            warband={warband}
            onOpenItem={setSheet}
          />
        )}
      />
      {sheet === 'warbandRules' && (
        <BottomSheet title={t('browse.sections.warbandRules')} onClose={closeSheet}>
          {warbandRules.map((rule) => (
            <RuleEntry key={rule.id} item={rule} />
          ))}
        </BottomSheet>
      )}
      {sheet === 'coreRules' && (
        <BottomSheet title={t('browse.coreRules.title')} onClose={closeSheet}>
          <CoreRuleList coreRules={coreRules} />
        </BottomSheet>
      )}
      {sheet === 'search' && (
        <RuleSearchSheet
          items={[...getListRuleItems(evaluation, ruleset), ...coreRules]}
          onClose={closeSheet}
        />
      )}
      {sheet && typeof sheet === 'object' && <ItemSheet item={sheet} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.xs },
  intro: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
