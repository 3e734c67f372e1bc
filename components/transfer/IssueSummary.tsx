import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { useLocalize } from '@/components/ui/useLocalize';
import { describeIssue } from '@/components/validation/describeIssue';
import { getIssueKey } from '@/logic/lists/issues';
import type { ListEvaluation } from '@/logic/lists/types';

/** Keeps the entries within reach. Validation details shows every issue once the list is added. */
const MAX_VISIBLE_ISSUE_COUNT = 5;

export function IssueSummary({
  evaluation: { issues, entries },
}: {
  evaluation: ListEvaluation;
}): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const hiddenIssueCount = issues.length - MAX_VISIBLE_ISSUE_COUNT;
  return (
    <Card style={layout.stack}>
      {issues.slice(0, MAX_VISIBLE_ISSUE_COUNT).map((issue) => {
        const { title, message } = describeIssue(issue, entries, t, localize);
        const isError = issue.severity === 'error';
        return (
          <View key={getIssueKey(issue)} accessible style={layout.row}>
            <Icon
              name={isError ? 'error' : 'warning'}
              color={isError ? 'statusError' : 'textMutedOnSurface'}
            />
            <View style={layout.fill}>
              <AppText variant="bodyBold">{title}</AppText>
              <AppText variant="secondary" color="textMutedOnSurface">
                {message}
              </AppText>
            </View>
          </View>
        );
      })}
      {hiddenIssueCount > 0 && (
        <AppText variant="secondaryBold" color="textMutedOnSurface" centered>
          {t('editor.moreIssues', { issueCount: hiddenIssueCount })}
        </AppText>
      )}
    </Card>
  );
}
