import type { Href } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { ListCard } from '@/components/lists/ListCard';
import { useLanguage } from '@/components/ui/useLocalize';
import { useGameInProgress } from '@/hooks/useGameInProgress';
import { useRuleset } from '@/hooks/useRuleset';
import { evaluateList } from '@/logic/lists/evaluateList';
import type { WarbandList } from '@/logic/lists/types';

interface ListsRowProps {
  list: WarbandList;
  onNavigate: (href: Href) => void;
  onOpenMenu: (listId: string) => void;
}

/** Evaluates its own list, so that only the visible lists are evaluated. */
export const ListsRow = memo(function ListsRow({
  list,
  onNavigate,
  onOpenMenu,
}: ListsRowProps): ReactElement {
  const ruleset = useRuleset();
  const language = useLanguage();
  const hasGame = useGameInProgress(list.id);
  return (
    <ListCard
      list={list}
      evaluation={evaluateList(list, ruleset, language)}
      hasGame={hasGame}
      onOpen={() => onNavigate(`/lists/${list.id}`)}
      onOpenMenu={() => onOpenMenu(list.id)}
      onResumeGame={() => onNavigate(`/lists/${list.id}/play`)}
    />
  );
});
