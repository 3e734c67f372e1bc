import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

interface SettingsLinkProps {
  icon: IconName;
  title: string;
  description: string;
  /** True for a link to a web page. */
  external?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SettingsLink({
  icon,
  external = false,
  disabled = false,
  ...rowProps
}: SettingsLinkProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={external ? 'link' : 'button'}
      disabled={disabled}
      leading={<Icon name={icon} color="textMutedOnSurface" />}
      trailing={
        !disabled && (
          <Icon name={external ? 'open-in-new' : 'chevron-right'} color="textMutedOnSurface" />
        )
      }
    />
  );
}
