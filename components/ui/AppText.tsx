import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography } from '@/constants/theme';

/** iOS can scale text beyond 300%, at which single words no longer fit a phone's width. */
const MAX_FONT_SCALE = 2;

export type ColorToken = keyof typeof colors;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorToken;
  centered?: boolean;
  /** The hard shadow of titles on the illustration and of button labels. */
  shadowed?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textOnSurface',
  centered = false,
  shadowed = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        centered && styles.centered,
        shadowed && styles.shadowed,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  shadowed: {
    textShadowColor: colors.textShadow,
    textShadowOffset: { width: 0, height: 2 },
    // Android draws no shadow at radius 0.
    textShadowRadius: 0.5,
  },
});
