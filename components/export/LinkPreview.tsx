import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { paperColors } from '@/constants/paperColors';
import { colors, radii, spacing } from '@/constants/theme';
import type { ExportDocument } from '@/logic/export/types';

import { QrCodeView } from './QrCodeView';

const MAX_CODE_SIZE = 360;
/** The column's padding and the card's border, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + 2);

interface InstructionProps {
  icon: IconName;
  title: string;
  message: string;
}

function Instruction({ icon, title, message }: InstructionProps): ReactElement {
  return (
    <View style={styles.instruction}>
      <Icon name={icon} size={24} color="primary" />
      <View style={layout.fill}>
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        <AppText variant="secondary" color="textMutedOnSurface">
          {message}
        </AppText>
      </View>
    </View>
  );
}

export function LinkPreview({ document }: { document: ExportDocument }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { qrCode, shareLink, title } = document;
  return (
    <ScreenScrollView>
      {qrCode ? (
        <Card flush style={styles.codeCard}>
          <QrCodeView
            qrCode={qrCode}
            label={t('export.link.qrLabel', { name: title })}
            maxSize={Math.min(MAX_CODE_SIZE, width - HORIZONTAL_INSET)}
          />
        </Card>
      ) : (
        <MessagePanel
          icon="link"
          title={t('export.link.tooLong.title')}
          message={t('export.link.tooLong.message')}
        />
      )}
      <Card style={styles.instructions}>
        {qrCode && (
          <Instruction
            icon="qr-code-scanner"
            title={t('export.link.scan.title')}
            message={t('export.link.scan.message')}
          />
        )}
        <Instruction
          icon="content-paste"
          title={t('export.link.paste.title')}
          message={t('export.link.paste.message')}
        />
        <View style={styles.link}>
          <AppText variant="secondary" color="link" numberOfLines={1}>
            {shareLink}
          </AppText>
        </View>
      </Card>
      <AppText variant="secondary" color="textMutedOnBackground" centered>
        {t('export.link.privacy')}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  codeCard: {
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    backgroundColor: paperColors.paper,
  },
  instructions: { gap: spacing.md, padding: spacing.md + 2 },
  instruction: { flexDirection: 'row', gap: spacing.md },
  link: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: colors.surfaceSunken },
});
