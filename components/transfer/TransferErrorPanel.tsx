import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { TransferError } from '@/logic/transfer/types';

import { describeTransferError } from './describeTransferError';

interface TransferErrorPanelProps {
  error: TransferError;
  icon: IconName;
}

export function TransferErrorPanel({ error, icon }: TransferErrorPanelProps): ReactElement {
  const { t } = useTranslation();
  const { title, message } = describeTransferError(error, t);
  useAnnouncement(title);
  return (
    <View role="alert">
      <MessagePanel
        icon={error.code === 'newerVersion' ? 'system-update' : icon}
        title={title}
        message={message}
      />
    </View>
  );
}
