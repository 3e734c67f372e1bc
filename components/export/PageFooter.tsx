import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { paperColors } from '@/constants/paperColors';
import { spacing } from '@/constants/theme';
import type { ExportDocument } from '@/logic/export/types';

import { pageStyles } from './pageStyles';
import { QrCodeView } from './QrCodeView';

const MAX_CODE_SIZE = 120;

function Glossary({ document }: { document: ExportDocument }): ReactElement {
  return (
    <View style={styles.glossary}>
      <Text style={[pageStyles.heading, styles.glossaryTitle]}>{document.labels.glossary}</Text>
      {document.glossary.map(({ title, terms }) => (
        <View key={title} style={styles.section}>
          <Text style={[pageStyles.text, styles.sectionTitle]}>{title}</Text>
          {terms.map(({ id, name, text }) => (
            <Text key={id} style={pageStyles.text}>
              <Text style={pageStyles.bold}>{name}</Text>
              {` — ${text}`}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

interface PageFooterProps {
  document: ExportDocument;
  includeRules: boolean;
}

export function PageFooter({ document, includeRules }: PageFooterProps): ReactElement {
  const { t } = useTranslation();
  const { entries, footer, glossary, labels, qrCode, title } = document;
  return (
    <View style={[pageStyles.page, styles.pageBottom]}>
      {entries.length === 0 && <Text style={pageStyles.text}>{labels.noEntries}</Text>}
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text style={pageStyles.heading}>{footer}</Text>
          {qrCode && <Text style={pageStyles.detail}>{labels.qrCaption}</Text>}
        </View>
        {qrCode && (
          <QrCodeView
            qrCode={qrCode}
            label={t('export.link.qrLabel', { name: title })}
            maxSize={MAX_CODE_SIZE}
          />
        )}
      </View>
      {includeRules && glossary.length > 0 && <Glossary document={document} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pageBottom: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
  },
  glossary: { gap: spacing.md },
  glossaryTitle: { paddingBottom: spacing.xs, borderBottomWidth: 2, borderColor: paperColors.ink },
  section: { gap: spacing.xs },
  sectionTitle: { fontWeight: '700', textTransform: 'uppercase' },
});
