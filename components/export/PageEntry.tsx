import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { paperColors } from '@/constants/paperColors';
import { spacing } from '@/constants/theme';
import { formatEntryOptions, getStatLines } from '@/logic/export/entryDetails';
import type { ExportDocument, ExportEntry, ExportStatLine } from '@/logic/export/types';

import { pageStyles } from './pageStyles';

function StatRow({ label, values }: ExportStatLine): ReactElement {
  const isHeader = label === '';
  return (
    <View accessible style={styles.statRow}>
      <View style={[styles.labelCell, !isHeader && styles.borderedLabelCell]}>
        <Text style={[pageStyles.text, styles.smallText]}>{label}</Text>
      </View>
      {values.map((value, index) => (
        <View key={index} style={[styles.valueCell, isHeader && styles.headerCell]}>
          <Text
            // Nine cells must fit a 320 pt screen.
            allowFontScaling={false}
            style={[pageStyles.text, pageStyles.bold, isHeader && styles.headerText]}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function WoundBoxes({ entry, label }: { entry: ExportEntry; label: string }): ReactElement {
  return (
    <View style={styles.wounds}>
      <Text style={pageStyles.detail}>{label}</Text>
      {Array.from({ length: entry.modelCount }, (_, modelIndex) => (
        <View key={modelIndex} style={styles.model}>
          {Array.from({ length: entry.woundsPerModel }, (_, woundIndex) => (
            <View key={woundIndex} style={styles.woundBox} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface PageEntryProps {
  entry: ExportEntry;
  document: ExportDocument;
  includeRules: boolean;
}

export function PageEntry({ entry, document, includeRules }: PageEntryProps): ReactElement {
  const options = formatEntryOptions(entry);
  return (
    <View style={pageStyles.page}>
      <View style={styles.entry}>
        <View style={styles.titleRow}>
          <Text style={[pageStyles.heading, layout.fill]}>{entry.title}</Text>
          <Text style={pageStyles.heading}>{entry.cost}</Text>
        </View>
        {options !== '' && <Text style={pageStyles.detail}>{options}</Text>}
        {includeRules && entry.rules !== '' && <Text style={pageStyles.detail}>{entry.rules}</Text>}
        <View style={styles.table}>
          <StatRow label="" values={document.statLabels} />
          {getStatLines(entry).map((statLine, index) => (
            <StatRow key={index} {...statLine} />
          ))}
        </View>
        {includeRules && entry.modelCount > 0 && (
          <WoundBoxes entry={entry} label={document.labels.wounds} />
        )}
      </View>
    </View>
  );
}

const borderColor = paperColors.rule;

const styles = StyleSheet.create({
  entry: { gap: 2, paddingVertical: spacing.md, borderBottomWidth: 1, borderColor },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  table: { marginTop: spacing.xs },
  statRow: { flexDirection: 'row', borderBottomWidth: 1, borderRightWidth: 1, borderColor },
  labelCell: { width: '32%', justifyContent: 'center', paddingHorizontal: spacing.xs },
  borderedLabelCell: { borderLeftWidth: 1, borderColor },
  valueCell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderLeftWidth: 1,
    borderColor,
  },
  headerCell: { borderTopWidth: 1 },
  smallText: { fontSize: 10 },
  headerText: { fontSize: 9 },
  wounds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  model: { flexDirection: 'row', gap: 1 },
  woundBox: {
    width: 12,
    height: 12,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: paperColors.ink,
  },
});
