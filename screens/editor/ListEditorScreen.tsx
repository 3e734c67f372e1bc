import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DataUpdateNotice } from '@/components/editor/DataUpdateNotice';
import { ListSummaryPanel } from '@/components/editor/ListSummaryPanel';
import { NotesCard } from '@/components/editor/NotesCard';
import { ValidationBanner } from '@/components/editor/ValidationBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { sizes, spacing } from '@/constants/theme';
import { useDataUpdate } from '@/hooks/useDataUpdate';
import { useErrorHaptic } from '@/hooks/useErrorHaptic';
import type { EvaluatedList } from '@/hooks/useListEvaluation';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { getErrors } from '@/logic/lists/issues';

import { ListFieldDialog } from '../lists/ListFieldDialog';
import { ListMenu } from '../lists/ListMenu';
import { EntryList } from './EntryList';
import { EntryMenu } from './EntryMenu';
import { HistoryButtons } from './HistoryButtons';
import { RemovalSnackbar } from './RemovalSnackbar';

/** In a shorter window, the summary scrolls away to leave room for the entries. */
const MIN_HEIGHT_FOR_PINNED_SUMMARY = 700;

export function ListEditorScreen({ list, evaluation }: EvaluatedList): ReactElement {
  const { t } = useTranslation();
  const { push, goBack } = useScreenNavigation();
  const isCompact = useIsCompact();
  const { height, fontScale } = useWindowDimensions();
  const isSummaryPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_SUMMARY;
  const { dataUpdate, dismissDataUpdate } = useDataUpdate(list);
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'notes' | null>(null);
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  // The editor stays mounted under Recruit and the Unit editor, so this covers their edits too.
  useErrorHaptic(getErrors(evaluation.issues).length);

  const listId = list.id;
  const { warband, totalPoints, modelCount } = evaluation;
  const menuEntry = evaluation.entries.find((entry) => entry.id === menuEntryId);

  const summary = (
    <ListSummaryPanel
      warband={warband}
      totalPoints={totalPoints}
      pointsBudget={list.pointsBudget}
      modelCount={modelCount}
    />
  );

  const footer = (
    <>
      <Button
        variant="secondary"
        shape="stacked"
        icon="casino"
        label={t('editor.play')}
        onPress={() => push(`/lists/${listId}/play`)}
      />
      <Button
        variant="secondary"
        shape="stacked"
        icon="ios-share"
        label={t('editor.export')}
        onPress={() => push(`/lists/${listId}/export`)}
      />
      <Button
        icon={isCompact ? undefined : 'add'}
        label={t('editor.recruit')}
        disabled={!warband}
        onPress={() => push(`/lists/${listId}/recruit`)}
        grow
      />
    </>
  );

  return (
    <Screen
      title={list.name}
      warband={warband}
      onBack={goBack}
      headerAction={
        <IconButton
          icon="more-vert"
          label={t('editor.menu')}
          onPress={() => setOpenOverlay('menu')}
        />
      }
      footer={footer}
    >
      {isSummaryPinned && <View style={[layout.column, styles.pinnedSummary]}>{summary}</View>}
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        <View style={layout.stack}>
          {!isSummaryPinned && summary}
          {dataUpdate && <DataUpdateNotice dataUpdate={dataUpdate} onDismiss={dismissDataUpdate} />}
          <ValidationBanner
            evaluation={evaluation}
            onPress={() => push(`/lists/${listId}/validation`)}
          />
        </View>
        <SectionHeader title={t('editor.units')}>
          <HistoryButtons listId={listId} />
        </SectionHeader>
        <EntryList
          list={list}
          evaluation={evaluation}
          onOpenEntry={(entryId) => push(`/lists/${listId}/entries/${entryId}`)}
          onOpenEntryMenu={setMenuEntryId}
        />
        {list.notes !== '' && (
          <NotesCard notes={list.notes} onEdit={() => setOpenOverlay('notes')} />
        )}
      </ScrollView>
      <RemovalSnackbar list={list} />
      {openOverlay === 'menu' && (
        <ListMenu listId={listId} origin="editor" onClose={() => setOpenOverlay(null)} />
      )}
      {openOverlay === 'notes' && (
        <ListFieldDialog list={list} field="notes" onClose={() => setOpenOverlay(null)} />
      )}
      {menuEntry && (
        <EntryMenu
          listId={listId}
          evaluation={evaluation}
          entry={menuEntry}
          onClose={() => setMenuEntryId(null)}
          onListEdit={(runEdit) => runEdit()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedSummary: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  content: { paddingTop: spacing.sm, paddingBottom: sizes.snackbarClearance },
});
