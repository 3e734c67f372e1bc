import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { useLocalize } from '@/components/ui/useLocalize';
import type { TextItem } from '@/logic/reference/types';

import { formatCost } from './formatters';
import { RuleBody } from './RuleBody';

interface RuleEntryProps {
  item: TextItem;
  showKind?: boolean;
}

/** A rule, item, skill or spell in full, under its name and cost. */
export function RuleEntry({ item, showKind = false }: RuleEntryProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <View style={styles.entry}>
      <View style={layout.row}>
        <AppText role="heading" variant="rowTitle" style={layout.fill}>
          {localize(item.name)}
        </AppText>
        {item.cost !== undefined && (
          <AppText variant="rowTitle" color="textMutedOnSurface">
            {formatCost(item.cost, t)}
          </AppText>
        )}
      </View>
      <RuleBody item={item} showKind={showKind} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2 },
});
