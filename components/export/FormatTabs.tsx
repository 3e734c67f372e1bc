import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { layout } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';
import type { ExportFormat } from '@/logic/export/types';

const FORMATS: ExportFormat[] = ['text', 'image', 'pdf', 'link'];

interface FormatTabsProps {
  format: ExportFormat;
  onSelect: (format: ExportFormat) => void;
}

export function FormatTabs({ format, onSelect }: FormatTabsProps): ReactElement {
  const { t } = useTranslation();
  const options = FORMATS.map((value) => ({ value, label: t(`export.tabs.${value}`) }));
  return (
    <View style={[layout.column, styles.tabs]}>
      <ChipGroup options={options} selectedValue={format} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingVertical: spacing.sm },
});
