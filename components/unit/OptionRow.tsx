import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Divider } from '@/components/ui/Divider';
import { useLocalize } from '@/components/ui/useLocalize';
import { getOptionName } from '@/logic/lists/optionName';
import type { ResolvedOption } from '@/logic/lists/types';

interface OptionRowProps {
  option: ResolvedOption;
  hasDivider: boolean;
  isExclusive: boolean;
  isSelected: boolean;
  block: 'slotsFull' | 'needsMount' | null;
  onAdd: (option: ResolvedOption) => void;
  onRemove: (options: ResolvedOption[]) => void;
}

export const OptionRow = memo(function OptionRow({
  option,
  hasDivider,
  isExclusive,
  isSelected,
  block,
  onAdd,
  onRemove,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const sentences = [
    block === 'needsMount' && t('unit.needsMount'),
    option.text && localize(option.text),
  ];
  return (
    <>
      {hasDivider && <Divider />}
      <ChoiceRow
        role={isExclusive ? 'radio' : 'checkbox'}
        title={getOptionName(option, t, localize)}
        description={sentences.filter(Boolean).join(' ') || undefined}
        detail={option.unitCost === 0 ? t('common.free') : `+${option.unitCost}`}
        checked={isSelected}
        disabled={block !== null}
        onPress={() => (isSelected && !isExclusive ? onRemove([option]) : onAdd(option))}
      />
    </>
  );
});
