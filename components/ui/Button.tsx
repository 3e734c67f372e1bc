import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { useIsCompact } from './useIsCompact';

const EDGE_HEIGHT = 5;
const PRESS_DEPTH = 3;

const PALETTES = {
  primary: {
    face: 'primary',
    highlight: 'primaryHighlight',
    edge: 'primaryShadow',
    text: 'textOnBackground',
  },
  secondary: {
    face: 'secondary',
    highlight: 'surfaceRaised',
    edge: 'secondaryShadow',
    text: 'textOnSurface',
  },
  destructive: {
    face: 'statusError',
    highlight: 'statusErrorHighlight',
    edge: 'statusErrorShadow',
    text: 'textOnBackground',
  },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  /** `stacked` puts a small label under the icon. `icon` and `largeIcon` show no label. */
  shape?: 'wide' | 'stacked' | 'icon' | 'largeIcon';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'wide',
  icon,
  disabled = false,
  busy = false,
  grow = false,
}: ButtonProps): ReactElement {
  const palette = PALETTES[variant];
  const wideLabelVariant = useIsCompact() ? 'rowTitle' : 'cardTitle';
  const faceColors = {
    backgroundColor: colors[palette.face],
    borderTopColor: colors[palette.highlight],
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, grow && layout.fill, disabled && layout.disabled]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors[palette.edge] }]} />
          <View style={[styles.face, styles[shape], faceColors, pressed && styles.pressedFace]}>
            {busy && <ActivityIndicator color={colors[palette.text]} />}
            {icon && !busy && (
              <Icon name={icon} size={shape === 'largeIcon' ? 32 : 22} color={palette.text} />
            )}
            {(shape === 'wide' || shape === 'stacked') && (
              <AppText
                variant={shape === 'wide' ? wideLabelVariant : 'smallTitle'}
                color={palette.text}
                shadowed={variant !== 'secondary'}
                centered
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {label}
              </AppText>
            )}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: EDGE_HEIGHT },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.md,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderTopWidth: 2,
    boxShadow: `inset 0 18px 16px -8px ${colors.buttonGloss}`,
  },
  pressedFace: { transform: [{ translateY: PRESS_DEPTH }] },
  wide: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  stacked: { minWidth: 66, minHeight: 50, paddingHorizontal: spacing.sm },
  icon: { width: sizes.touchTarget, minHeight: sizes.touchTarget - EDGE_HEIGHT + 2 },
  largeIcon: { width: 64, minHeight: 60 },
  label: { flexShrink: 1, textTransform: 'uppercase' },
});
