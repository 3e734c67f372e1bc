import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TRANSFER_LIMITS } from '@/components/transfer/describeTransferError';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors } from '@/constants/theme';
import { useBackup } from '@/hooks/useBackup';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';

/** The part of Settings that backs up the lists and leads to Restore. */
export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { hasLists, unreadableListNames, lastBackupAt, isWriting, error, shareBackup } =
    useBackup();
  const lastBackup = lastBackupAt
    ? t('transfer.backup.lastBackup', { date: new Date(lastBackupAt) })
    : t('transfer.backup.never');
  const retryAction = { label: t('common.retry'), onPress: shareBackup };
  return (
    <>
      <SectionHeader title={t('transfer.backup.title')} />
      <Card flush>
        <ListRow
          title={t('transfer.backup.action')}
          description={hasLists ? lastBackup : t('transfer.backup.noLists')}
          leading={<Icon name="save-alt" color="textMutedOnSurface" />}
          trailing={isWriting && <ActivityIndicator color={colors.textOnSurface} />}
          disabled={!hasLists || isWriting}
          onPress={shareBackup}
        />
        <Divider />
        <ListRow
          title={t('transfer.backup.restore')}
          description={t('transfer.backup.restoreHint')}
          leading={<Icon name="settings-backup-restore" color="textMutedOnSurface" />}
          trailing={<Icon name="chevron-right" color="textMutedOnSurface" />}
          onPress={() => navigation.push('/restore')}
        />
      </Card>
      {error === 'tooLarge' && (
        <Notice tone="error" message={t('transfer.backup.tooLarge', TRANSFER_LIMITS)} />
      )}
      {error && error !== 'tooLarge' && (
        <Notice tone="error" message={t(`export.notices.${error}`)} action={retryAction} />
      )}
      {unreadableListNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('transfer.backup.unreadable', {
            count: unreadableListNames.length,
            names: unreadableListNames.join(', '),
          })}
        />
      )}
      <AppText variant="secondary" color="textMutedOnBackground">
        {t('transfer.backup.hint')}
      </AppText>
    </>
  );
}
