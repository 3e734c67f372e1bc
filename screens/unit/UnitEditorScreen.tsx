import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntryName } from '@/components/editor/entryText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { useLocalize } from '@/components/ui/useLocalize';
import { CostBreakdownSheet } from '@/components/unit/CostBreakdownSheet';
import { EntryCost } from '@/components/unit/EntryCost';
import { useListEdits } from '@/hooks/useListEdits';
import type { EvaluatedList } from '@/hooks/useListEvaluation';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';

import { EntryMenu } from '../editor/EntryMenu';
import { NotFoundScreen } from '../NotFoundScreen';
import { UnitOptions } from './UnitOptions';

export function UnitEditorScreen({ list, evaluation }: EvaluatedList): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const isCompact = useIsCompact();
  const { goBack, returnToEditor } = useScreenNavigation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const listId = list.id;
  const { removeEntry } = useListEdits(listId);
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'cost' | null>(null);

  const entry = evaluation.entries.find(({ id }) => id === entryId);
  if (!entry) return <NotFoundScreen subject="entry" />;

  const footer = entry.profile ? (
    <>
      <EntryCost
        cost={entry.cost}
        totalPoints={evaluation.totalPoints}
        pointsBudget={list.pointsBudget}
        onPress={() => setOpenOverlay('cost')}
      />
      {/* Every change is already stored, so Save only navigates. */}
      <Button
        icon={isCompact ? undefined : 'check'}
        label={t('common.save')}
        onPress={() => returnToEditor(listId)}
        grow
      />
    </>
  ) : (
    <Button
      variant="destructive"
      label={t('common.remove')}
      onPress={() => returnToEditor(listId, () => removeEntry(entryId))}
      grow
    />
  );

  return (
    <Screen
      title={getEntryName(entry, localize)}
      warband={evaluation.warband}
      onBack={goBack}
      headerAction={
        <IconButton
          icon="more-vert"
          label={t('unit.menu')}
          onPress={() => setOpenOverlay('menu')}
        />
      }
      footer={footer}
    >
      <ScreenScrollView>
        {entry.profile ? (
          <UnitOptions
            listId={listId}
            evaluation={evaluation}
            entry={entry}
            profile={entry.profile}
          />
        ) : (
          <MessagePanel
            icon="person-off"
            title={t('common.removedProfile')}
            message={t('unit.removed.message')}
          />
        )}
      </ScreenScrollView>
      {openOverlay === 'cost' && (
        <CostBreakdownSheet entry={entry} onClose={() => setOpenOverlay(null)} />
      )}
      {openOverlay === 'menu' && (
        <EntryMenu
          listId={listId}
          evaluation={evaluation}
          entry={entry}
          onClose={() => setOpenOverlay(null)}
          onListEdit={(runEdit) => returnToEditor(listId, runEdit)}
        />
      )}
    </Screen>
  );
}
