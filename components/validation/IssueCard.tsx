import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEntryName } from '@/components/editor/entryText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/LinkButton';
import { TONES } from '@/components/ui/tones';
import { useLocalize } from '@/components/ui/useLocalize';
import { radii, spacing } from '@/constants/theme';
import type { Fix } from '@/logic/fixes/fix';
import { getFixKey } from '@/logic/fixes/suggestFixes';
import type { ListEvaluation, ValidationIssue } from '@/logic/lists/types';

import { describeIssue } from './describeIssue';
import { FixButton } from './FixButton';

const BUDGET_CODES = ['POINTS_OVER', 'POINTS_UNSPENT'];
const RECRUIT_CODES = ['MODELS_UNDER', 'ARCHETYPE_MIN', 'WARLEADER_MISSING'];

interface IssueCardProps {
  issue: ValidationIssue;
  evaluation: ListEvaluation;
  fixes: Fix[];
  onApplyFix: (fix: Fix) => void;
  onOpenEntry: (entryId: string) => void;
  onChangeBudget: () => void;
  onRecruit: () => void;
}

export function IssueCard({
  issue,
  evaluation,
  fixes,
  onApplyFix,
  onOpenEntry,
  onChangeBudget,
  onRecruit,
}: IssueCardProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { title, message } = describeIssue(issue, evaluation.entries, t, localize);
  const { backgroundColor, textColor, defaultIcon } = TONES[issue.severity];
  const entry = evaluation.entries.find(({ id }) => id === issue.entryId);
  const needsRecruit =
    evaluation.warband !== null && RECRUIT_CODES.includes(issue.code) && fixes.length === 0;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={[styles.iconTile, { backgroundColor }]}>
          <Icon name={defaultIcon} size={20} color={textColor} />
        </View>
        <View style={layout.fill}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary" color="textMutedOnSurface">
            {message}
          </AppText>
        </View>
      </View>
      {fixes.map((fix) => (
        <FixButton key={getFixKey(fix)} fix={fix} onPress={() => onApplyFix(fix)} />
      ))}
      {entry && (
        <LinkButton
          label={t('validation.openEntry', { name: getEntryName(entry, localize) })}
          onPress={() => onOpenEntry(entry.id)}
        />
      )}
      {BUDGET_CODES.includes(issue.code) && (
        <LinkButton label={t('lists.menu.changeBudget')} onPress={onChangeBudget} />
      )}
      {needsRecruit && <LinkButton label={t('editor.recruit')} onPress={onRecruit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md + 2 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingBottom: 2 },
  iconTile: { padding: spacing.sm + 1, borderRadius: radii.sm },
});
