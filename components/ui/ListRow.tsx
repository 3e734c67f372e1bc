import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText, type ColorToken } from './AppText';
import { layout } from './layout';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  title: string;
  titleColor?: ColorToken;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A pressable row of a flush Card or of a sheet. */
export function ListRow({
  title,
  titleColor = 'textOnSurface',
  description,
  leading,
  trailing,
  ...pressableProps
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [layout.row, styles.row, pressed && styles.pressed]}
    >
      {leading}
      <View style={layout.fill}>
        <AppText
          variant="bodyBold"
          color={pressableProps.disabled ? 'textMutedOnSurface' : titleColor}
        >
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textMutedOnSurface">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: spacing.md + 2, paddingVertical: spacing.sm + 2 },
  pressed: { backgroundColor: colors.surfaceSunken },
});
