import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('listForm.discard.title')}
      confirmLabel={t('listForm.discard.confirm')}
      cancelLabel={t('listForm.discard.cancel')}
      destructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
