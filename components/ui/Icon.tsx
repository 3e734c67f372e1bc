import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import type { ColorToken } from './AppText';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative Material icon: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'textOnSurface' }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
