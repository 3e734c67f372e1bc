import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useListNotices } from '@/hooks/useListNotices';

export function ListsNotices(): ReactElement {
  const { t } = useTranslation();
  const { unreadableListNames, dismissUnreadableNotice, areRulesUpdated, dismissRulesUpdate } =
    useListNotices();
  return (
    <>
      {areRulesUpdated && (
        <Notice
          tone="info"
          message={t('lists.rulesUpdated')}
          action={{ label: t('common.ok'), onPress: dismissRulesUpdate }}
        />
      )}
      {unreadableListNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('lists.unreadable', {
            count: unreadableListNames.length,
            names: unreadableListNames.join(', '),
          })}
          action={{ label: t('common.ok'), onPress: dismissUnreadableNotice }}
        />
      )}
    </>
  );
}
