import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

import { Dialog } from '@/components/ui/Dialog';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { TextField } from '@/components/ui/TextField';
import { useDelayedFocus } from '@/components/ui/useDelayedFocus';

import { describeFieldError } from './describeFieldError';

interface InputDialogProps<Value> extends Pick<
  TextInputProps,
  'multiline' | 'inputMode' | 'placeholder'
> {
  title: string;
  label: string;
  initialText: string;
  schema: ZodType<Value, string>;
  maxCodePoints?: number;
  onSave: (value: Value) => void;
  onClose: () => void;
}

/** Edits one field. Closing it with changed multi-line text asks for confirmation. */
export function InputDialog<Value>({
  title,
  initialText,
  schema,
  onSave,
  onClose,
  ...fieldProps
}: InputDialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const inputRef = useDelayedFocus(!isConfirmingDiscard);
  const result = schema.safeParse(text);

  function submitText(): void {
    setIsSubmitted(true);
    if (!result.success) return;
    if (text !== initialText) onSave(result.data);
    onClose();
  }

  function requestClose(): void {
    if (fieldProps.multiline && text !== initialText) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardDialog onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
    );
  }
  return (
    <Dialog
      title={title}
      confirmLabel={t('common.save')}
      onConfirm={submitText}
      onCancel={requestClose}
    >
      <TextField
        {...fieldProps}
        value={text}
        onChangeText={setText}
        onSubmitEditing={fieldProps.multiline ? undefined : submitText}
        returnKeyType={fieldProps.multiline ? 'default' : 'done'}
        selectTextOnFocus={!fieldProps.multiline}
        error={isSubmitted ? describeFieldError(result.error?.issues[0]?.message, t) : undefined}
        ref={inputRef}
        onSurface
      />
    </Dialog>
  );
}
