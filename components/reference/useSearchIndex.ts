import { useLanguage } from '@/components/ui/useLocalize';
import { buildSearchIndex, type SearchRecord } from '@/logic/reference/searchReference';
import type { ReferenceItem } from '@/logic/reference/types';

/** A hook of its own, so that React Compiler caches the index separately from each query. */
export function useSearchIndex<Item extends ReferenceItem>(items: Item[]): SearchRecord<Item>[] {
  const language = useLanguage();
  return buildSearchIndex(items, language);
}
