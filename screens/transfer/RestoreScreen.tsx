import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HintList } from '@/components/transfer/HintList';
import { TransferErrorPanel } from '@/components/transfer/TransferErrorPanel';
import { Button } from '@/components/ui/Button';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';

import { RestorePreviewScreen } from './RestorePreviewScreen';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { isPicking, result, pickBackup } = useBackupPicker();

  // Picking another file unmounts the preview, which discards its failed or scrolled state.
  if (result?.success && !isPicking) {
    return <RestorePreviewScreen preview={result.data} onPickBackup={pickBackup} />;
  }

  return (
    <Screen
      title={t('transfer.restore.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('transfer.restore.chooseFile')}
          icon="folder-open"
          busy={isPicking}
          onPress={pickBackup}
          grow
        />
      }
    >
      <ScreenScrollView>
        {result?.success === false ? (
          <TransferErrorPanel error={result.error} icon="error-outline" />
        ) : (
          <>
            <MessagePanel
              icon="settings-backup-restore"
              title={t('transfer.restore.intro.title')}
              message={t('transfer.restore.intro.message')}
            />
            <HintList
              hints={[
                { icon: 'visibility', text: t('transfer.restore.hints.preview') },
                { icon: 'done-all', text: t('transfer.restore.hints.skip') },
                { icon: 'shield', text: t('transfer.restore.hints.copy') },
              ]}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
