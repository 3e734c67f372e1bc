import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import { useAppContext } from '@/store/AppProvider';

export function useRuleset(): Ruleset {
  return useAppContext().ruleset;
}
