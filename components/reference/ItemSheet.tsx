import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { StatBlock } from '@/components/ui/StatBlock';
import { useLocalize } from '@/components/ui/useLocalize';
import type { ChipItem } from '@/logic/reference/types';

import { RuleBody } from './RuleBody';
import { RuleEntry } from './RuleEntry';

interface ItemSheetProps {
  item: ChipItem;
  onClose: () => void;
}

/** The full text behind a chip. */
export function ItemSheet({ item, onClose }: ItemSheetProps): ReactElement {
  const localize = useLocalize();
  return (
    <BottomSheet title={localize(item.name)} onClose={onClose}>
      {item.kind === 'mount' ? (
        <>
          <StatBlock stats={item.mount.stats} size="large" />
          {item.rules.map((rule) => (
            <RuleEntry key={rule.id} item={rule} />
          ))}
        </>
      ) : (
        <RuleBody item={item} showKind />
      )}
    </BottomSheet>
  );
}
