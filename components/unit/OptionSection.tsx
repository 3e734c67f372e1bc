import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocalize } from '@/components/ui/useLocalize';
import { hasOption } from '@/logic/lists/optionEdits';
import { countSelections, getOptionBlock, type OptionGroup } from '@/logic/lists/optionGroups';
import type { EvaluatedEntry, OptionReference } from '@/logic/lists/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';

import { MountDetails } from './MountDetails';
import { OptionRow } from './OptionRow';

interface OptionSectionProps {
  group: OptionGroup;
  entry: EvaluatedEntry;
  ruleset: Ruleset;
  onAdd: (option: OptionReference) => void;
  onRemove: (options: OptionReference[]) => void;
}

export function OptionSection({
  group,
  entry,
  ruleset,
  onAdd,
  onRemove,
}: OptionSectionProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { kind, slotName, slotCount, isExclusive, options } = group;
  const { source, mount } = entry;
  const selectionCount = countSelections(group, source);
  const hasFullSlots = options.some(
    (option) => getOptionBlock(option, group, source, ruleset) === 'slotsFull',
  );

  function describeLimit(): string | undefined {
    if (slotCount !== null)
      return t('recruit.countOfMax', { taken: selectionCount, limit: slotCount });
    return isExclusive ? t('unit.chooseOne') : undefined;
  }

  // "None" also clears a mount that is no longer among the options.
  const clearedOptions =
    kind === 'mount' ? entry.options.filter((option) => option.kind === 'mount') : options;

  return (
    <>
      <SectionHeader
        title={slotName ? localize(slotName) : t(`common.optionGroups.${kind}`)}
        detail={describeLimit()}
      />
      <Card flush role={isExclusive ? 'radiogroup' : undefined}>
        {options.map((option, index) => (
          <Fragment key={option.id}>
            {index > 0 && <Divider />}
            <OptionRow
              option={option}
              isExclusive={isExclusive}
              isSelected={hasOption(source, option)}
              block={getOptionBlock(option, group, source, ruleset)}
              onAdd={onAdd}
              onRemove={onRemove}
            />
            {kind === 'mount' && mount?.id === option.id && (
              <MountDetails mount={mount} ruleset={ruleset} combinedCost={entry.unitCost} />
            )}
          </Fragment>
        ))}
        {isExclusive && (
          <>
            <Divider />
            <ChoiceRow
              role="radio"
              title={kind === 'mount' ? t('unit.noMount') : t('unit.none')}
              checked={selectionCount === 0}
              onPress={() => onRemove(clearedOptions)}
            />
          </>
        )}
      </Card>
      {hasFullSlots && (
        <AppText variant="secondary" color="textMutedOnBackground">
          {t('unit.slotsFull')}
        </AppText>
      )}
    </>
  );
}
