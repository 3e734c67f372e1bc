import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuItem {
  icon: IconName;
  label: string;
  /** Must close or replace the sheet. */
  onPress: () => void;
  destructive?: boolean;
  /** Disables the item and says why. */
  disabledReason?: string;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose} content="flush">
      {items.map(({ icon, label, onPress, destructive, disabledReason }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={destructive ? 'statusError' : 'textOnSurface'}
          description={disabledReason}
          disabled={disabledReason !== undefined}
          leading={<Icon name={icon} color={destructive ? 'statusError' : 'textMutedOnSurface'} />}
          onPress={onPress}
        />
      ))}
    </BottomSheet>
  );
}
