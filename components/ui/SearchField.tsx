import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useDelayedFocus } from './useDelayedFocus';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
  /** True inside a sheet. */
  onSurface?: boolean;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  autoFocus = false,
  onSurface = false,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useDelayedFocus(autoFocus);
  const textColor = onSurface ? 'textOnSurface' : 'textOnBackground';
  const mutedColor = onSurface ? 'textMutedOnSurface' : 'textMutedOnBackground';
  return (
    <View style={[styles.box, onSurface && styles.surfaceBox]}>
      <Icon name="search" color={mutedColor} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[mutedColor]}
        selectionColor={colors.selection}
        keyboardAppearance="dark"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        ref={inputRef}
        value={query}
        onChangeText={onChangeQuery}
        style={[styles.input, { color: colors[textColor] }]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          color={textColor}
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
  surfaceBox: { borderColor: colors.surfaceBorder, backgroundColor: colors.surfaceRaised },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.body,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
