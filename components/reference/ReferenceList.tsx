import type { FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocalize } from '@/components/ui/useLocalize';
import { spacing } from '@/constants/theme';
import { getItemKey } from '@/logic/reference/referenceItems';
import type { ChipItem, ReferenceItem, ReferenceSection } from '@/logic/reference/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { Warband } from '@/logic/ruleset/schema';

import { formatLimit } from './formatters';
import { ItemSheet } from './ItemSheet';
import { ReferenceCard } from './ReferenceCard';

type Row = ReferenceItem | { kind: 'header'; id: string; section: ReferenceSection };

export type ReferenceListRef = FlashListRef<Row>;

interface ReferenceListProps {
  ref?: Ref<ReferenceListRef>;
  sections: ReferenceSection[];
  ruleset: Ruleset;
  /** The warband being browsed, if any. */
  warband?: Warband | null;
  /** Scrolls with the sections, above them. */
  header: ReactElement | null;
  onOpenWarband?: (warbandId: string) => void;
}

function ReferenceSectionHeader({ section }: { section: ReferenceSection }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { title, limit, items } = section;
  return (
    <SectionHeader
      title={typeof title === 'string' ? t(`browse.sections.${title}`) : localize(title)}
      detail={limit ? formatLimit(limit, t) : `${items.length}`}
    />
  );
}

/** Sections of reference cards. A chip on a card opens its text in a sheet. */
export function ReferenceList({
  ref,
  sections,
  ruleset,
  warband = null,
  header,
  onOpenWarband,
}: ReferenceListProps): ReactElement {
  const [sheetItem, setSheetItem] = useState<ChipItem | null>(null);
  const rows = sections.flatMap((section, index): Row[] => [
    { kind: 'header', id: `${index}`, section },
    ...section.items,
  ]);

  function openItem(item: ChipItem): void {
    Keyboard.dismiss();
    setSheetItem(item);
  }

  return (
    <>
      <ScreenList
        ref={ref}
        data={rows}
        keyExtractor={getItemKey}
        getItemType={(row) => row.kind}
        ListHeaderComponent={header && <View style={[layout.column, styles.header]}>{header}</View>}
        renderItem={({ item: row }) =>
          row.kind === 'header' ? (
            <ReferenceSectionHeader section={row.section} />
          ) : (
            <ReferenceCard
              item={row}
              ruleset={ruleset}
              warband={warband}
              onOpenItem={openItem}
              onOpenWarband={onOpenWarband}
            />
          )
        }
      />
      {sheetItem && <ItemSheet item={sheetItem} onClose={() => setSheetItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
});
