import type { ReactElement } from 'react';

import { useIsFirstRender } from '@/components/ui/useIsFirstRender';
import type { OptionGroup } from '@/logic/lists/optionGroups';

import { OptionSection, type OptionSectionProps } from './OptionSection';

/** The groups that fit under the stat block on a large phone. */
const FIRST_RENDER_GROUP_COUNT = 2;

interface OptionSectionsProps extends Omit<OptionSectionProps, 'group'> {
  /** Must keep its identity across edits, so that unchanged rows do not re-render. */
  groups: OptionGroup[];
}

export function OptionSections({ groups, ...sectionProps }: OptionSectionsProps): ReactElement {
  const mountedGroups = useIsFirstRender() ? groups.slice(0, FIRST_RENDER_GROUP_COUNT) : groups;
  return (
    <>
      {mountedGroups.map((group) => (
        <OptionSection key={group.key} group={group} {...sectionProps} />
      ))}
    </>
  );
}
