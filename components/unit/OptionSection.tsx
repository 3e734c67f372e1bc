import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocalize } from '@/components/ui/useLocalize';
import { hasOption } from '@/logic/lists/optionEdits';
import { countSelections, getOptionBlock, type OptionGroup } from '@/logic/lists/optionGroups';
import type { EvaluatedEntry, OptionReference } from '@/logic/lists/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';

import { MountDetails } from './MountDetails';
import { NoneRow } from './NoneRow';
import { OptionRow } from './OptionRow';

export interface OptionSectionProps {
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

  return (
    <>
      <SectionHeader
        title={slotName ? localize(slotName) : t(`common.optionGroups.${kind}`)}
        detail={describeLimit()}
      />
      <Card flush role={isExclusive ? 'radiogroup' : undefined}>
        {options.map((option, index) => (
          <Fragment key={option.id}>
            <OptionRow
              option={option}
              hasDivider={index > 0}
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
          <NoneRow
            kind={kind}
            isSelected={selectionCount === 0}
            options={options}
            onRemove={onRemove}
          />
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
