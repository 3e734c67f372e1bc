import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { RestoreAction, RestoreItem } from '@/logic/transfer/restorePlan';

import { RestoreListCard } from './RestoreListCard';

const GROUP_ORDER: RestoreAction[] = ['add', 'copy', 'skip'];

interface GroupHeader {
  action: RestoreAction;
  itemCount: number;
}

function buildRows(items: RestoreItem[]): (GroupHeader | RestoreItem)[] {
  return GROUP_ORDER.flatMap((action) => {
    const groupItems = items.filter((item) => item.action === action);
    return groupItems.length > 0 ? [{ action, itemCount: groupItems.length }, ...groupItems] : [];
  });
}

function GroupHeaderRow({ action, itemCount }: GroupHeader): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`transfer.restore.groups.${action}`)} detail={String(itemCount)} />
      {action === 'copy' && (
        <AppText variant="secondary" color="textMutedOnBackground">
          {t('transfer.restore.copyHint')}
        </AppText>
      )}
    </>
  );
}

interface RestoreItemListProps {
  items: RestoreItem[];
  ruleset: Ruleset;
  header: ReactElement;
}

/** Virtualized, because a backup can hold 10,000 lists. */
export function RestoreItemList({ items, ruleset, header }: RestoreItemListProps): ReactElement {
  return (
    <FlashList
      data={buildRows(items)}
      getItemType={(row) => ('list' in row ? 'list' : 'header')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[layout.column, layout.stack, styles.header]}>{header}</View>
      }
      renderItem={({ item: row }) => (
        <View style={[layout.column, styles.row]}>
          {'list' in row ? (
            <RestoreListCard item={row} ruleset={ruleset} />
          ) : (
            <GroupHeaderRow {...row} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { paddingVertical: spacing.sm },
  row: { gap: spacing.sm, paddingBottom: spacing.md },
});
