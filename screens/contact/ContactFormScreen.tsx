import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ContactFields } from '@/components/feedback/ContactFields';
import { ContactNoticeBar } from '@/components/feedback/ContactNoticeBar';
import { MessageList } from '@/components/feedback/MessageList';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Screen } from '@/components/ui/Screen';
import { FormScrollView } from '@/components/ui/ScreenScrollView';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { buildDiagnostics } from '@/logic/feedback/diagnostics';
import { feedbackFormSchema } from '@/logic/feedback/schema';
import type { FeedbackDraft, FeedbackFormInput } from '@/logic/feedback/types';

const EMPTY_FORM: FeedbackFormInput = {
  category: 'question',
  message: '',
  replyTo: '',
  includeDiagnostics: false,
};

export function ContactFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { appInfo, playHaptic } = useServices();
  const feedback = useFeedback();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: EMPTY_FORM,
  });
  const typedTexts = useWatch({ control, name: ['message', 'replyTo'] });
  const guard = useDiscardGuard(typedTexts.some((text) => text.trim() !== ''));

  async function sendDraft(draft: FeedbackDraft): Promise<void> {
    Keyboard.dismiss();
    if (await feedback.sendDraft(draft)) reset();
  }

  function reportInvalidForm(): void {
    feedback.dismissNotice();
    playHaptic('error');
  }

  return (
    <Screen
      title={t('contact.title')}
      onBack={guard.goBack}
      hasForm
      footer={
        <Button
          icon="send"
          label={t('contact.send')}
          busy={formState.isSubmitting}
          onPress={() => handleSubmit(sendDraft, reportInvalidForm)()}
          grow
        />
      }
    >
      <FormScrollView>
        <ContactFields control={control} diagnostics={buildDiagnostics(appInfo)} />
        {feedback.messages.length > 0 && (
          <MessageList
            messages={feedback.messages}
            onRetry={feedback.retryMessage}
            onDelete={feedback.deleteMessage}
          />
        )}
      </FormScrollView>
      {feedback.notice && (
        <ContactNoticeBar notice={feedback.notice} onDismiss={feedback.dismissNotice} />
      )}
      {guard.isConfirmingDiscard && (
        <DiscardDialog onDiscard={guard.discard} onKeepEditing={guard.keepEditing} />
      )}
    </Screen>
  );
}
