import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListStatus } from '@/logic/lists/types';

import { Badge } from './Badge';
import { STATUS_TONES } from './tones';

export function StatusBadge({ status }: { status: ListStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`common.status.${status}`)} />;
}
