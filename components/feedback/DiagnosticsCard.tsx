import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { layout } from '@/components/ui/layout';
import { colors, spacing } from '@/constants/theme';
import type { FeedbackDiagnostics } from '@/logic/feedback/types';

interface DiagnosticsCardProps {
  diagnostics: FeedbackDiagnostics;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The checkbox for the device summary, above every value that it attaches. */
export function DiagnosticsCard({
  diagnostics,
  checked,
  onChange,
}: DiagnosticsCardProps): ReactElement {
  const { t } = useTranslation();
  const keys = Object.keys(diagnostics) as (keyof FeedbackDiagnostics)[];
  return (
    <Card flush>
      <ChoiceRow
        role="checkbox"
        title={t('contact.diagnostics.title')}
        description={t('contact.diagnostics.description')}
        checked={checked}
        onPress={() => onChange(!checked)}
      />
      <View style={styles.values}>
        {keys.map((key) => (
          <View key={key} accessible style={layout.row}>
            <AppText variant="secondary" color="textMutedOnSurface" style={layout.fill}>
              {t(`contact.diagnostics.${key}`)}
            </AppText>
            <AppText variant="secondaryBold" style={layout.shrink}>
              {diagnostics[key]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  values: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    backgroundColor: colors.surfaceSunken,
  },
});
