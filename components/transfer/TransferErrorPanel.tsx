import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { MessagePanel } from '@/components/ui/MessagePanel';
import type { TransferError } from '@/logic/transfer/types';

import { describeTransferError } from './describeTransferError';

interface TransferErrorPanelProps {
  error: TransferError;
  icon: IconName;
}

export function TransferErrorPanel({ error, icon }: TransferErrorPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="polite">
      <MessagePanel
        icon={error.code === 'newerVersion' ? 'system-update' : icon}
        {...describeTransferError(error, t)}
      />
    </View>
  );
}
