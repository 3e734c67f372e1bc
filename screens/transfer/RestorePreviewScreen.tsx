import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/transfer/ConfirmButton';
import { RestoreItemList } from '@/components/transfer/RestoreItemList';
import { RestoreSummary } from '@/components/transfer/RestoreSummary';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { RestorePreview } from '@/hooks/useBackupPicker';
import { useListImport } from '@/hooks/useListImport';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { getListsToStore } from '@/logic/transfer/restorePlan';

interface RestorePreviewScreenProps {
  preview: RestorePreview;
  onPickBackup: () => void;
}

export function RestorePreviewScreen({
  preview,
  onPickBackup,
}: RestorePreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const ruleset = useRuleset();
  const { status, storeLists } = useListImport();
  const lists = getListsToStore(preview.items);
  const hasOtherDataVersion = lists.some((list) => list.dataVersion !== ruleset.info.dataVersion);

  const exitButton = <Button label={t('common.backToLists')} onPress={navigation.goHome} grow />;

  if (status === 'saved') {
    return (
      <Screen title={t('transfer.restore.title')} onBack={navigation.goBack} footer={exitButton}>
        <ScreenScrollView>
          <MessagePanel
            icon="check"
            title={t('transfer.restore.done.title', { count: lists.length })}
            message={t('transfer.restore.done.message')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const confirmButton = (
    <ConfirmButton
      label={t('transfer.restore.confirm', { count: lists.length })}
      isSaving={status === 'saving'}
      hasFailed={status === 'failed'}
      onPress={() => storeLists(lists)}
    />
  );

  return (
    <Screen
      title={t('transfer.restore.title')}
      onBack={navigation.goBack}
      headerAction={
        status !== 'saving' && (
          <IconButton
            icon="folder-open"
            label={t('transfer.restore.otherFile')}
            onPress={onPickBackup}
          />
        )
      }
      footer={lists.length > 0 ? confirmButton : exitButton}
    >
      <RestoreItemList
        items={preview.items}
        ruleset={ruleset}
        header={
          <>
            <RestoreSummary
              addedListCount={lists.length}
              backupCreatedAt={preview.backupCreatedAt}
            />
            {preview.items.length === 0 && (
              <Notice tone="info" message={t('transfer.restore.emptyBackup')} />
            )}
            {hasOtherDataVersion && (
              <Notice tone="info" message={t('transfer.restore.otherDataVersion')} />
            )}
          </>
        }
      />
    </Screen>
  );
}
