import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferErrorPanel } from '@/components/transfer/TransferErrorPanel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { parseShareLinkParams, type ShareLinkParams } from '@/logic/transfer/shareLink';

import { ImportPreviewScreen } from './ImportPreviewScreen';
import { PasteLinkScreen } from './PasteLinkScreen';

/** Previews the link in the route's parameters, or asks for one when there are none. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { list, v } = useLocalSearchParams<Partial<ShareLinkParams>>();
  if (list === undefined) return <PasteLinkScreen />;

  const result = parseShareLinkParams({ list, v });
  // A second link can replace the parameters of this route, so the key remounts the preview.
  if (result.success) return <ImportPreviewScreen key={list} content={result.data} />;

  return (
    <Screen
      title={t('transfer.import.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('transfer.import.pasteLink')}
          icon="content-paste"
          onPress={() => router.replace('/import')}
          grow
        />
      }
    >
      <ScreenScrollView>
        <TransferErrorPanel error={result.error} icon="link-off" />
      </ScreenScrollView>
    </Screen>
  );
}
