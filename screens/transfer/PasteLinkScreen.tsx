import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { describeTransferError } from '@/components/transfer/describeTransferError';
import { HintList } from '@/components/transfer/HintList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { FormScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useServices } from '@/hooks/useServices';
import { findShareLinkParams, parseShareLink } from '@/logic/transfer/shareLink';

export function PasteLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { clipboard, playHaptic } = useServices();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function openPreview(linkText: string): void {
    const result = parseShareLink(linkText);
    if (result.success) {
      Keyboard.dismiss();
      navigation.push({ pathname: '/import', params: { ...findShareLinkParams(linkText) } });
    } else {
      playHaptic('error');
      setErrorMessage(describeTransferError(result.error, t).message);
    }
  }

  async function pasteClipboard(): Promise<void> {
    // iOS also returns empty text when the player denies access to the clipboard.
    const clipboardText = await clipboard.getText().catch(() => '');
    if (clipboardText === '') return setErrorMessage(t('transfer.import.clipboardEmpty'));
    changeText(clipboardText);
    openPreview(clipboardText);
  }

  return (
    <Screen
      title={t('transfer.import.title')}
      onBack={navigation.goBack}
      hasForm
      footer={
        <>
          <Button
            label={t('transfer.import.paste')}
            icon="content-paste"
            variant="secondary"
            shape="stacked"
            onPress={pasteClipboard}
          />
          <Button
            label={t('transfer.import.preview')}
            icon="visibility"
            onPress={() => openPreview(text)}
            grow
          />
        </>
      }
    >
      <FormScrollView>
        <SectionHeader title={t('transfer.import.field')} />
        <TextField
          label={t('transfer.import.field')}
          placeholder={t('transfer.import.placeholder')}
          value={text}
          onChangeText={changeText}
          error={errorMessage}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SectionHeader title={t('transfer.import.help')} />
        <HintList
          hints={[
            { icon: 'link', text: t('transfer.import.hints.link') },
            { icon: 'qr-code-scanner', text: t('transfer.import.hints.scan') },
            { icon: 'cloud-off', text: t('transfer.import.hints.offline') },
          ]}
        />
      </FormScrollView>
    </Screen>
  );
}
