import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  description?: string;
  /** Short text at the end of the row, such as a price. */
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  detail,
  checked,
  disabled = false,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={checked}
      disabled={disabled}
      leading={
        <View
          style={[
            styles.mark,
            styles[role],
            checked && styles.checkedMark,
            disabled && styles.disabledMark,
          ]}
        >
          {checked && role === 'radio' && <View style={styles.radioDot} />}
          {checked && role === 'checkbox' && (
            <Icon name="check" size={18} color="textOnBackground" />
          )}
          {disabled && !checked && <Icon name="lock" size={13} color="textMutedOnSurface" />}
        </View>
      }
      trailing={
        detail !== undefined && (
          <AppText variant="rowTitle" color={disabled ? 'textMutedOnSurface' : 'textOnSurface'}>
            {detail}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMutedOnSurface,
    backgroundColor: colors.surfaceRaised,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 7 },
  checkedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabledMark: { borderColor: colors.surfaceDisabled, backgroundColor: colors.surfaceSunken },
  radioDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
