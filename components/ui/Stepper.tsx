import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { layout } from './layout';

interface StepperProps {
  value: number;
  minValue: number;
  maxValue: number;
  decreaseLabel: string;
  increaseLabel: string;
  /** Small text above the value. */
  caption?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  minValue,
  maxValue,
  decreaseLabel,
  increaseLabel,
  caption,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={layout.tightRow}>
      <Button
        shape="icon"
        icon="remove"
        label={decreaseLabel}
        disabled={value <= minValue}
        onPress={() => onChange(value - 1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        {caption !== undefined && (
          <AppText variant="caption" color="textMutedOnSurface">
            {caption}
          </AppText>
        )}
        <AppText variant="screenTitle">{value}</AppText>
      </View>
      <Button
        shape="icon"
        icon="add"
        label={increaseLabel}
        disabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32, alignItems: 'center' },
});
