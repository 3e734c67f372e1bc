import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { STATUS_TONES, TONES } from '@/components/ui/tones';
import { useLocalize } from '@/components/ui/useLocalize';
import { describeIssue } from '@/components/validation/describeIssue';
import { radii, sizes, spacing } from '@/constants/theme';
import { getErrors } from '@/logic/lists/issues';
import type { ListEvaluation } from '@/logic/lists/types';
import { joinCaption } from '@/logic/text/joinCaption';

const MAX_TITLE_COUNT = 3;

interface ValidationBannerProps {
  evaluation: ListEvaluation;
  onPress: () => void;
}

/** Names the list's errors or, when it has none, its warnings. */
export function ValidationBanner({ evaluation, onPress }: ValidationBannerProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { status, issues, entries } = evaluation;
  const { backgroundColor, textColor, defaultIcon } = TONES[STATUS_TONES[status]];

  const namedIssues = status === 'invalid' ? getErrors(issues) : issues;
  const titles = [
    ...new Set(namedIssues.map((issue) => describeIssue(issue, entries, t, localize).title)),
  ];
  const omittedCount = titles.length - MAX_TITLE_COUNT;
  const parts = [
    ...titles.slice(0, MAX_TITLE_COUNT),
    omittedCount > 0 && t('editor.moreIssues', { issueCount: omittedCount }),
  ];
  const message = status === 'valid' ? t('editor.validBanner') : joinCaption(parts);

  return (
    <Pressable
      role="button"
      aria-label={`${t(`common.status.${status}`)}. ${message}`}
      accessibilityHint={t('editor.bannerHint')}
      onPress={onPress}
      style={({ pressed }) => [
        layout.row,
        styles.banner,
        { backgroundColor },
        pressed && layout.pressed,
      ]}
    >
      <Icon name={status === 'invalid' ? 'error' : defaultIcon} size={20} color={textColor} />
      <AppText variant="secondaryBold" color={textColor} style={layout.fill}>
        {message}
      </AppText>
      <Icon name="chevron-right" color={textColor} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
