import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InputDialog } from '@/components/lists/InputDialog';
import { useListEdits } from '@/hooks/useListEdits';
import { listNameSchema, notesSchema, pointsBudgetInputSchema } from '@/logic/lists/fieldSchemas';
import { MAX_LIST_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/logic/lists/limits';
import type { WarbandList } from '@/logic/lists/types';

export type ListField = 'name' | 'pointsBudget' | 'notes';

interface ListFieldDialogProps {
  list: WarbandList;
  field: ListField;
  onClose: () => void;
}

export function ListFieldDialog({ list, field, onClose }: ListFieldDialogProps): ReactElement {
  const { t } = useTranslation();
  const { setFields } = useListEdits(list.id);
  switch (field) {
    case 'name':
      return (
        <InputDialog
          title={t('lists.menu.rename')}
          label={t('listForm.name')}
          initialText={list.name}
          schema={listNameSchema}
          maxCodePoints={MAX_LIST_NAME_LENGTH}
          onSave={(name) => setFields({ name })}
          onClose={onClose}
        />
      );
    case 'pointsBudget':
      return (
        <InputDialog
          title={t('lists.menu.changeBudget')}
          label={t('listForm.budget')}
          initialText={String(list.pointsBudget)}
          schema={pointsBudgetInputSchema}
          inputMode="numeric"
          onSave={(pointsBudget) => setFields({ pointsBudget })}
          onClose={onClose}
        />
      );
    case 'notes':
      return (
        <InputDialog
          title={t('lists.menu.notes')}
          label={t('lists.menu.notes')}
          placeholder={t('listForm.notesPlaceholder')}
          initialText={list.notes}
          schema={notesSchema}
          maxCodePoints={MAX_NOTES_LENGTH}
          multiline
          onSave={(notes) => setFields({ notes })}
          onClose={onClose}
        />
      );
  }
}
