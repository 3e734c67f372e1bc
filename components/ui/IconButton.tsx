import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import type { ColorToken } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `framed` is the dark button of the header; `plain` has no background. */
  variant?: 'framed' | 'plain';
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'framed',
  color = 'textOnBackground',
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        variant === 'framed' && styles.framed,
        pressed && layout.pressed,
        disabled && layout.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  framed: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.headerControlBackground,
  },
});
