import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntryTitle } from '@/components/editor/entryText';
import { ReorderSheet } from '@/components/editor/ReorderSheet';
import { InputDialog } from '@/components/lists/InputDialog';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { Overlay } from '@/components/ui/Overlay';
import { useLocalize } from '@/components/ui/useLocalize';
import { CostBreakdownSheet } from '@/components/unit/CostBreakdownSheet';
import { useListEdits } from '@/hooks/useListEdits';
import { modelNameSchema } from '@/logic/lists/fieldSchemas';
import { MAX_ENTRY_COUNT, MAX_MODEL_NAME_LENGTH } from '@/logic/lists/limits';
import type { EvaluatedEntry, ListEvaluation } from '@/logic/lists/types';

interface EntryMenuProps {
  listId: string;
  evaluation: ListEvaluation;
  entry: EvaluatedEntry;
  onClose: () => void;
  /** Runs an edit whose result is visible only in the List editor. */
  onListEdit: (runEdit: () => void) => void;
}

/** The actions on one entry, and the sheets that they open. */
export function EntryMenu({
  listId,
  evaluation,
  entry,
  onClose,
  onListEdit,
}: EntryMenuProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const edits = useListEdits(listId);
  const [step, setStep] = useState<'menu' | 'name' | 'cost' | 'reorder'>('menu');
  const entryCount = evaluation.entries.length;

  function closeAndEditList(applyEdit: (entryId: string) => void): void {
    onClose();
    onListEdit(() => applyEdit(entry.id));
  }

  const reorderItem: MenuItem = {
    icon: 'swap-vert',
    label: t('lists.menu.reorder'),
    onPress: () => setStep('reorder'),
  };
  const items: MenuItem[] = [
    { icon: 'edit', label: t('unit.nameModel'), onPress: () => setStep('name') },
    { icon: 'receipt-long', label: t('unit.costBreakdown'), onPress: () => setStep('cost') },
    {
      icon: 'content-copy',
      label: t('lists.menu.duplicate'),
      disabledReason:
        entryCount >= MAX_ENTRY_COUNT
          ? t('recruit.blocked.listFull', { limit: MAX_ENTRY_COUNT })
          : undefined,
      onPress: () => closeAndEditList(edits.duplicateEntry),
    },
    ...(entryCount > 1 ? [reorderItem] : []),
    {
      icon: 'delete',
      label: t('common.remove'),
      destructive: true,
      onPress: () => closeAndEditList(edits.removeEntry),
    },
  ];

  return (
    <Overlay onClose={onClose}>
      {step === 'menu' && (
        <MenuSheet title={getEntryTitle(entry, localize)} items={items} onClose={onClose} />
      )}
      {step === 'cost' && <CostBreakdownSheet entry={entry} onClose={onClose} />}
      {step === 'reorder' && (
        <ReorderSheet evaluation={evaluation} onMove={edits.moveEntry} onClose={onClose} />
      )}
      {step === 'name' && (
        <InputDialog
          title={t('unit.nameModel')}
          label={t('unit.modelName')}
          placeholder={localize(entry.name)}
          initialText={entry.source.modelName}
          schema={modelNameSchema}
          maxCodePoints={MAX_MODEL_NAME_LENGTH}
          onSave={(modelName) => edits.setModelName(entry.id, modelName)}
          onClose={onClose}
        />
      )}
    </Overlay>
  );
}
