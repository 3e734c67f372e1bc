import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, radii, spacing } from '@/constants/theme';
import { countCodePoints } from '@/logic/text/codePoints';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  /** The accessible name. A SectionHeader or dialog title above the field is the visible label. */
  label: string;
  value: string;
  error?: string;
  /** Shows a counter in code points. Longer text is kept, so that validation can explain it. */
  maxCodePoints?: number;
  /** True inside a card, sheet or dialog, where the error needs a darker colour. */
  onSurface?: boolean;
  /** Controls that take two thirds of the field's row. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  maxCodePoints,
  onSurface = false,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const length = countCodePoints(inputProps.value.trim());
  const errorColor = onSurface ? 'statusError' : 'textErrorOnBackground';
  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <View
          style={[
            styles.box,
            inputProps.multiline && styles.multilineBox,
            isFocused && styles.focusedBox,
            error !== undefined && styles.invalidBox,
          ]}
        >
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textMutedOnSurface}
            selectionColor={colors.selection}
            keyboardAppearance="dark"
            // The button above the iOS number pad is otherwise labelled in English.
            inputAccessoryViewButtonLabel={
              inputProps.inputMode === 'numeric' ? t('common.done') : undefined
            }
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
            style={[styles.input, inputProps.multiline ? styles.multilineInput : layout.fill]}
          />
          {maxCodePoints !== undefined && (
            <AppText
              variant="caption"
              color={length > maxCodePoints ? 'statusError' : 'textMutedOnSurface'}
              style={styles.counter}
            >
              {`${length}/${maxCodePoints}`}
            </AppText>
          )}
        </View>
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {error !== undefined && (
        <View role="alert" style={layout.tightRow}>
          <Icon name="error" size={16} color={errorColor} />
          <AppText variant="secondaryBold" color={errorColor} style={layout.fill}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  accessory: { flex: 2 },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceRaised,
  },
  multilineBox: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: spacing.sm },
  focusedBox: { borderColor: colors.selection },
  invalidBox: { borderColor: colors.statusErrorHighlight },
  input: {
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md + 4,
    fontFamily: fonts.bodyBold,
    fontSize: 17,
    color: colors.textOnSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 130,
    maxHeight: 200,
    paddingVertical: spacing.md,
    fontFamily: fonts.body,
    fontSize: 16,
    textAlignVertical: 'top',
  },
  counter: { paddingRight: spacing.md + 4, textAlign: 'right' },
});
