import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { spacing } from '@/constants/theme';
import type { ResolvedOption } from '@/logic/lists/types';
import { getItemKey } from '@/logic/reference/referenceItems';

interface UnknownOptionChipsProps {
  options: ResolvedOption[];
}

/** One chip for each of `options` that the ruleset lacks. Such an option has no text to open. */
export function UnknownOptionChips({ options }: UnknownOptionChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const unknownOptions = options.filter((option) => option.name === null);
  if (unknownOptions.length === 0) return null;
  return (
    <View style={styles.chips}>
      {unknownOptions.map((option) => (
        <Badge
          key={getItemKey(option)}
          tone="warning"
          label={t(`common.unknownOptions.${option.kind}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
