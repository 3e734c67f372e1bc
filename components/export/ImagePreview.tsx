import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { colors, spacing } from '@/constants/theme';
import type { ExportImage } from '@/logic/export/types';

interface ImagePreviewProps {
  image: ExportImage;
  listName: string;
  onRetry: () => void;
  onShowPdf: () => void;
}

export function ImagePreview({
  image,
  listName,
  onRetry,
  onShowPdf,
}: ImagePreviewProps): ReactElement {
  const { t } = useTranslation();
  switch (image.status) {
    case 'pending':
      return (
        <Card accessible role="progressbar" style={styles.progress}>
          <ActivityIndicator size="large" color={colors.primary} />
          <AppText variant="bodyBold" color="textMutedOnSurface" centered>
            {t('export.image.progress')}
          </AppText>
        </Card>
      );
    case 'failed':
      return (
        <MessagePanel
          icon="error-outline"
          title={t('export.notices.fileFailed')}
          message={t('export.image.failedHint')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </MessagePanel>
      );
    case 'tooTall':
      return (
        <MessagePanel
          icon="height"
          title={t('export.image.tooTall.title')}
          message={t('export.image.tooTall.message')}
        >
          <Button
            label={t('export.image.tooTall.action')}
            icon="picture-as-pdf"
            onPress={onShowPdf}
          />
        </MessagePanel>
      );
    case 'ready':
      return (
        <Card flush>
          <Image
            accessible
            role="img"
            aria-label={t('export.image.label', { name: listName })}
            source={{ uri: image.file.uri }}
            // Android's default method downsamples a tall image until its text is blurred.
            resizeMethod="none"
            style={[styles.image, { aspectRatio: image.aspectRatio }]}
          />
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  progress: { minHeight: 280, justifyContent: 'center', gap: spacing.lg },
  image: { width: '100%' },
});
