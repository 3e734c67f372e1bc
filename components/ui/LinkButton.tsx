import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import { AppText, type ColorToken } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  /** The default suits parchment; use `accent` on the dark background. */
  color?: ColorToken;
}

export function LinkButton({ label, onPress, color = 'link' }: LinkButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && layout.pressed]}
    >
      <AppText variant="bodyBold" color={color} style={layout.shrink}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={20} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
});
