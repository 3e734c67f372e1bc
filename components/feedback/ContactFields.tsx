import type { ReactElement } from 'react';
import { useController, type Control, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { MAX_MESSAGE_LENGTH, MIN_MESSAGE_LENGTH } from '@/logic/feedback/limits';
import { FEEDBACK_CATEGORIES, FEEDBACK_FIELD_ERRORS } from '@/logic/feedback/schema';
import type { FeedbackDiagnostics, FeedbackDraft, FeedbackFormInput } from '@/logic/feedback/types';

import { DiagnosticsCard } from './DiagnosticsCard';

interface ContactFieldsProps {
  control: Control<FeedbackFormInput, unknown, FeedbackDraft>;
  diagnostics: FeedbackDiagnostics;
}

export function ContactFields({ control, diagnostics }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: category } = useController({ control, name: 'category' });
  const {
    field: { ref: messageRef, ...message },
    fieldState: messageState,
  } = useController({ control, name: 'message' });
  const {
    field: { ref: replyToRef, ...replyTo },
    fieldState: replyToState,
  } = useController({ control, name: 'replyTo' });
  const { field: includeDiagnostics } = useController({ control, name: 'includeDiagnostics' });

  function translateError(error: FieldError | undefined): string | undefined {
    const key = FEEDBACK_FIELD_ERRORS.find((candidate) => candidate === error?.message);
    return key && t(`contact.errors.${key}`, { min: MIN_MESSAGE_LENGTH, max: MAX_MESSAGE_LENGTH });
  }

  return (
    <>
      <ChipGroup
        options={FEEDBACK_CATEGORIES.map((value) => ({
          value,
          label: t(`contact.categories.${value}`),
        }))}
        selectedValue={category.value}
        onSelect={category.onChange}
      />
      <SectionHeader title={t('contact.message')} />
      <TextField
        ref={messageRef}
        label={t('contact.message')}
        placeholder={t(`contact.placeholders.${category.value}`)}
        value={message.value}
        onChangeText={message.onChange}
        error={translateError(messageState.error)}
        maxCodePoints={MAX_MESSAGE_LENGTH}
        multiline
      />
      <SectionHeader title={t('contact.replyTo')} detail={t('contact.optional')} />
      <TextField
        ref={replyToRef}
        label={t('contact.replyTo')}
        value={replyTo.value}
        onChangeText={replyTo.onChange}
        error={translateError(replyToState.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <AppText variant="secondary" color="textMutedOnBackground">
        {t('contact.replyToHint')}
      </AppText>
      <DiagnosticsCard
        diagnostics={diagnostics}
        checked={includeDiagnostics.value}
        onChange={includeDiagnostics.onChange}
      />
    </>
  );
}
