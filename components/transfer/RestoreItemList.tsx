import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { ScreenList } from '@/components/ui/ScreenList';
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
    <View style={styles.groupHeader}>
      <SectionHeader title={t(`transfer.restore.groups.${action}`)} detail={String(itemCount)} />
      {action === 'copy' && (
        <AppText variant="secondary" color="textMutedOnBackground">
          {t('transfer.restore.copyHint')}
        </AppText>
      )}
    </View>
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
    <ScreenList
      data={buildRows(items)}
      getItemType={(row) => ('list' in row ? 'list' : 'header')}
      ListHeaderComponent={
        <View style={[layout.column, layout.stack, styles.header]}>{header}</View>
      }
      renderItem={({ item: row }) =>
        'list' in row ? (
          <RestoreListCard item={row} ruleset={ruleset} />
        ) : (
          <GroupHeaderRow {...row} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  groupHeader: { gap: spacing.sm },
  header: { paddingTop: spacing.sm },
});
