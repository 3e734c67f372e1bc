import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useLocalize } from '@/components/ui/useLocalize';
import { describeIssue } from '@/components/validation/describeIssue';
import { getIssueKey } from '@/logic/lists/issues';
import type { ListEvaluation, OptionReference } from '@/logic/lists/types';

interface EntryProblemsProps {
  entryId: string;
  evaluation: ListEvaluation;
  onRemove: (options: OptionReference[]) => void;
}

/** Keeps each invalid option visible and removable, even when no section lists it. */
export function EntryProblems({ entryId, evaluation, onRemove }: EntryProblemsProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const issues = evaluation.issues.filter(
    (issue) => issue.entryId === entryId && issue.code === 'OPTION_INVALID',
  );
  return (
    <>
      {issues.map((issue) => {
        const option = 'option' in issue.params ? issue.params.option : null;
        return (
          <Notice
            key={getIssueKey(issue)}
            tone="error"
            message={describeIssue(issue, evaluation.entries, t, localize).message}
            action={
              option ? { label: t('common.remove'), onPress: () => onRemove([option]) } : undefined
            }
          />
        );
      })}
    </>
  );
}
