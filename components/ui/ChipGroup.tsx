import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { layout } from './layout';

export interface ChipGroupProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: string;
  onSelect: (value: Value) => void;
}

/**
 * One choice among a few, on the dark background. The chips share the width and wrap. They are
 * radio buttons even when they act as tabs, because VoiceOver reads the `tab` role as plain text.
 */
export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.chip,
              isSelected && styles.selectedChip,
              pressed && layout.pressed,
            ]}
          >
            <AppText
              variant="secondaryBold"
              color={isSelected ? 'textOnSurface' : 'textOnBackground'}
              centered
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm + 1,
    borderRadius: radii.sm + 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
  selectedChip: { borderColor: colors.accentHighlight, backgroundColor: colors.accent },
});
