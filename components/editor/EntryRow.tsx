import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { evaluateEntry } from '@/logic/lists/evaluateEntry';
import type { ListEntry } from '@/logic/lists/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { Warband } from '@/logic/ruleset/schema';

import { EntrySummary } from './EntrySummary';
import { RemovableRow } from './RemovableRow';

interface EntryRowProps {
  entry: ListEntry;
  ruleset: Ruleset;
  warband: Warband | null;
  hasError: boolean;
  onOpen: (entryId: string) => void;
  onOpenMenu: (entryId: string) => void;
  onRemove: (entryId: string) => void;
}

/** Takes the stored entry, whose identity survives edits of the other entries. */
export const EntryRow = memo(function EntryRow({
  entry,
  ruleset,
  warband,
  hasError,
  onOpen,
  onOpenMenu,
  onRemove,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const entryId = entry.id;

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'remove') onRemove(entryId);
    else onOpenMenu(entryId);
  }

  return (
    <RemovableRow onRemove={() => onRemove(entryId)}>
      <PressableCard
        accessibilityActions={[
          { name: 'remove', label: t('common.remove') },
          { name: 'longpress', label: t('unit.menu') },
        ]}
        onAccessibilityAction={runAccessibilityAction}
        onPress={() => onOpen(entryId)}
        onLongPress={() => onOpenMenu(entryId)}
        invalid={hasError}
      >
        <EntrySummary entry={evaluateEntry(entry, ruleset)} warband={warband} hasError={hasError} />
      </PressableCard>
    </RemovableRow>
  );
});
