import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import type { ExportDocument, PaperSize } from '@/logic/export/types';

import { PageEntry } from './PageEntry';
import { PageFooter } from './PageFooter';
import { PageHeader } from './PageHeader';

interface PdfPreviewProps {
  document: ExportDocument;
  paperSize: PaperSize;
  includeRules: boolean;
  onIncludeRulesChange: (includeRules: boolean) => void;
}

/** Draws the PDF's content as one continuous page. */
export function PdfPreview({
  document,
  paperSize,
  includeRules,
  onIncludeRulesChange,
}: PdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, layout.column]}>
      <FlashList
        data={document.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <PageEntry entry={item} document={document} includeRules={includeRules} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={layout.stack}>
            <Card flush>
              <SwitchRow
                title={t('export.pdf.includeRules')}
                description={t('export.pdf.includeRulesHint')}
                checked={includeRules}
                onChange={onIncludeRulesChange}
              />
            </Card>
            <PageHeader document={document} />
          </View>
        }
        ListFooterComponent={
          <View style={layout.stack}>
            <PageFooter document={document} includeRules={includeRules} />
            <AppText variant="secondary" color="textMutedOnBackground" centered>
              {t(`export.pdf.paperSize.${paperSize}`)}
            </AppText>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
