import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Divider } from '@/components/ui/Divider';
import type { OptionKind, OptionReference } from '@/logic/lists/types';

interface NoneRowProps {
  kind: OptionKind;
  isSelected: boolean;
  /** The options of the exclusive group that the row ends. */
  options: OptionReference[];
  onRemove: (options: OptionReference[]) => void;
}

export function NoneRow({ kind, isSelected, options, onRemove }: NoneRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <ChoiceRow
        role="radio"
        title={kind === 'mount' ? t('unit.noMount') : t('unit.none')}
        checked={isSelected}
        onPress={() => onRemove(options)}
      />
    </>
  );
}
