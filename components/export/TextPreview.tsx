import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { spacing } from '@/constants/theme';
import { renderEntryLine, renderHeaderLine } from '@/logic/export/renderText';
import type { ExportDocument } from '@/logic/export/types';

export function TextPreview({ document }: { document: ExportDocument }): ReactElement {
  const { invalidLabel, entries, footer } = document;
  return (
    <ScreenScrollView>
      <Card style={styles.card}>
        {invalidLabel !== null && (
          <AppText variant="rowTitle" color="statusError">
            {invalidLabel}
          </AppText>
        )}
        <AppText variant="rowTitle">{renderHeaderLine(document)}</AppText>
        <Divider />
        {entries.map((entry) => (
          <AppText key={entry.id}>{renderEntryLine(entry)}</AppText>
        ))}
        {entries.length > 0 && <Divider />}
        <AppText variant="bodyBold" color="textMutedOnSurface">
          {footer}
        </AppText>
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
