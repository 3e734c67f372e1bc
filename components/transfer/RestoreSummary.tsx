import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';

interface RestoreSummaryProps {
  addedListCount: number;
  backupCreatedAt: string;
}

export function RestoreSummary({
  addedListCount,
  backupCreatedAt,
}: RestoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FramedPanel style={layout.row}>
      <Icon name="inventory-2" size={36} color="outline" />
      <View style={layout.fill}>
        <AppText role="heading" variant="cardTitle">
          {addedListCount > 0
            ? t('transfer.restore.summary', { count: addedListCount })
            : t('transfer.restore.nothingToAdd')}
        </AppText>
        <AppText variant="secondary" color="textMutedOnSurface">
          {t('transfer.restore.backupDate', { date: new Date(backupCreatedAt) })}
        </AppText>
      </View>
    </FramedPanel>
  );
}
