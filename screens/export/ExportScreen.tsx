import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportNoticeBar } from '@/components/export/ExportNoticeBar';
import { FormatTabs } from '@/components/export/FormatTabs';
import { ImagePreview } from '@/components/export/ImagePreview';
import { LinkPreview } from '@/components/export/LinkPreview';
import { PdfPreview } from '@/components/export/PdfPreview';
import { TextPreview } from '@/components/export/TextPreview';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useExportDocument } from '@/hooks/useExportDocument';
import { useExportImage } from '@/hooks/useExportImage';
import { useExportSharing } from '@/hooks/useExportSharing';
import type { EvaluatedList } from '@/hooks/useListEvaluation';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { ExportFormat } from '@/logic/export/types';

export function ExportScreen({ list, evaluation }: EvaluatedList): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const [format, setFormat] = useState<ExportFormat>('text');
  const [includeRules, setIncludeRules] = useState(false);
  const document = useExportDocument({ list, evaluation });
  const { image, retry } = useExportImage(document, format === 'image');
  const sharing = useExportSharing(document, image, includeRules);

  function selectFormat(selectedFormat: ExportFormat): void {
    sharing.clearNotice();
    setFormat(selectedFormat);
  }

  const footer = (
    <>
      {(format === 'text' || format === 'link') && (
        <Button
          label={t('export.copy')}
          icon="content-copy"
          variant="secondary"
          shape="stacked"
          onPress={() => sharing.copy(format)}
        />
      )}
      <Button
        label={sharing.isCreatingPdf ? t('export.pdf.progress') : t(`export.share.${format}`)}
        icon="ios-share"
        busy={sharing.isCreatingPdf}
        disabled={format === 'image' && image.status !== 'ready'}
        onPress={() => sharing.share(format)}
        grow
      />
    </>
  );

  return (
    <Screen
      title={t('export.title')}
      warband={evaluation.warband}
      onBack={navigation.goBack}
      footer={footer}
    >
      <FormatTabs format={format} onSelect={selectFormat} />
      {format === 'text' && <TextPreview document={document} />}
      {format === 'image' && (
        <ScreenScrollView>
          <ImagePreview
            image={image}
            listName={document.title}
            onRetry={retry}
            onShowPdf={() => selectFormat('pdf')}
          />
        </ScreenScrollView>
      )}
      {format === 'pdf' && (
        <PdfPreview
          document={document}
          paperSize={sharing.paperSize}
          includeRules={includeRules}
          onIncludeRulesChange={setIncludeRules}
        />
      )}
      {format === 'link' && <LinkPreview document={document} />}
      {sharing.notice && (
        <ExportNoticeBar
          notice={sharing.notice}
          onRetryFile={() => sharing.share('pdf')}
          onTimeout={sharing.clearNotice}
        />
      )}
    </Screen>
  );
}
