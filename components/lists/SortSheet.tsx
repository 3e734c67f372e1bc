import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { LIST_SORT_ORDERS, type ListSortOrder } from '@/logic/lists/listQuery';

interface SortSheetProps {
  sortOrder: ListSortOrder;
  onSelect: (sortOrder: ListSortOrder) => void;
  onClose: () => void;
}

export function SortSheet({ sortOrder, onSelect, onClose }: SortSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('lists.sort.title')} content="flush" onClose={onClose}>
      {LIST_SORT_ORDERS.map((order) => (
        <ChoiceRow
          key={order}
          role="radio"
          title={t(`lists.sort.${order}`)}
          checked={order === sortOrder}
          onPress={() => {
            onSelect(order);
            onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}
