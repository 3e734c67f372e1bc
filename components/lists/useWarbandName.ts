import { useTranslation } from 'react-i18next';

import { useLocalize } from '@/components/ui/useLocalize';
import type { Warband } from '@/logic/ruleset/schema';

export function useWarbandName(warband: Warband | null): string {
  const { t } = useTranslation();
  const localize = useLocalize();
  return warband ? localize(warband.name) : t('common.removedWarband');
}
