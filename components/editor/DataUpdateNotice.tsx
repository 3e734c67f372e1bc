import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { DataUpdate } from '@/logic/lists/dataUpdate';

function describeChanges(
  { previousPoints, currentPoints, errorCountChange }: DataUpdate,
  t: TFunction,
): string {
  const points = t('editor.dataUpdate.points', { previousPoints, currentPoints });
  if (errorCountChange === 0) return points;
  const errorsKey = errorCountChange > 0 ? 'newErrors' : 'fewerErrors';
  const errors = t(`editor.dataUpdate.${errorsKey}`, { count: Math.abs(errorCountChange) });
  return previousPoints === currentPoints
    ? errors
    : t('editor.dataUpdate.both', { points, errors });
}

interface DataUpdateNoticeProps {
  dataUpdate: DataUpdate;
  onDismiss: () => void;
}

export function DataUpdateNotice({ dataUpdate, onDismiss }: DataUpdateNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      message={t('editor.dataUpdate.message', { changes: describeChanges(dataUpdate, t) })}
      action={{ label: t('common.ok'), onPress: onDismiss }}
    />
  );
}
