import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Snackbar } from '@/components/ui/Snackbar';
import { IssueCard } from '@/components/validation/IssueCard';
import { ValidationSummary } from '@/components/validation/ValidationSummary';
import { spacing } from '@/constants/theme';
import { useEditHistory } from '@/hooks/useEditHistory';
import { useListEdits } from '@/hooks/useListEdits';
import type { EvaluatedList } from '@/hooks/useListEvaluation';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { Fix } from '@/logic/fixes/fix';
import { suggestFixes } from '@/logic/fixes/suggestFixes';
import { getErrors, getIssueKey, getWarnings } from '@/logic/lists/issues';
import type { ValidationIssue, WarbandList } from '@/logic/lists/types';

import { ListFieldDialog } from '../lists/ListFieldDialog';

type IssueRow = ValidationIssue | { section: 'errors' | 'warnings'; issueCount: number };

function buildSection(section: 'errors' | 'warnings', issues: ValidationIssue[]): IssueRow[] {
  return issues.length > 0 ? [{ section, issueCount: issues.length }, ...issues] : [];
}

export function ValidationScreen({ list, evaluation }: EvaluatedList): ReactElement {
  const { t } = useTranslation();
  const { push, goBack } = useScreenNavigation();
  const ruleset = useRuleset();
  const edits = useListEdits(list.id);
  const { undoStack } = useEditHistory(list.id);
  const [isEditingBudget, setIsEditingBudget] = useState(false);
  const [listBeforeFix, setListBeforeFix] = useState<WarbandList | null>(null);

  function applyFix(fix: Fix): void {
    setListBeforeFix(list);
    edits.applyFix(fix);
  }

  function undoFix(): void {
    setListBeforeFix(null);
    edits.undo();
  }

  const validListActions = (
    <>
      <Button
        variant="secondary"
        shape="stacked"
        icon="ios-share"
        label={t('editor.export')}
        onPress={() => push(`/lists/${list.id}/export`)}
      />
      <Button
        icon="casino"
        label={t('editor.play')}
        onPress={() => push(`/lists/${list.id}/play`)}
        grow
      />
    </>
  );

  const { issues } = evaluation;
  return (
    <Screen
      title={t('validation.title')}
      warband={evaluation.warband}
      onBack={goBack}
      footer={evaluation.status === 'valid' && validListActions}
    >
      <ScreenList
        data={[
          ...buildSection('errors', getErrors(issues)),
          ...buildSection('warnings', getWarnings(issues)),
        ]}
        keyExtractor={(row) => ('section' in row ? row.section : getIssueKey(row))}
        getItemType={(row) => ('section' in row ? 'header' : 'issue')}
        renderItem={({ item }) =>
          'section' in item ? (
            <SectionHeader
              title={t(`validation.${item.section}`)}
              detail={String(item.issueCount)}
            />
          ) : (
            <IssueCard
              issue={item}
              evaluation={evaluation}
              fixes={suggestFixes(list, evaluation, item, ruleset)}
              onApplyFix={applyFix}
              onOpenEntry={(entryId) => push(`/lists/${list.id}/entries/${entryId}`)}
              onChangeBudget={() => setIsEditingBudget(true)}
              onRecruit={() => push(`/lists/${list.id}/recruit`)}
            />
          )
        }
        ListHeaderComponent={
          <View style={[layout.column, styles.block]}>
            <ValidationSummary list={list} evaluation={evaluation} />
          </View>
        }
        ListEmptyComponent={
          <View style={[layout.column, styles.block]}>
            <MessagePanel
              icon="verified"
              title={t('validation.valid.title')}
              message={t('validation.valid.message')}
            />
          </View>
        }
      />
      {undoStack.at(-1) === listBeforeFix && (
        <Snackbar
          key={undoStack.length}
          tone="success"
          message={t('validation.fixes.applied')}
          action={{ label: t('common.undo'), onPress: undoFix }}
          onTimeout={() => setListBeforeFix(null)}
        />
      )}
      {isEditingBudget && (
        <ListFieldDialog
          list={list}
          field="pointsBudget"
          onClose={() => setIsEditingBudget(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.sm },
});
