import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLanguage, useLocalize } from '@/components/ui/useLocalize';
import { spacing } from '@/constants/theme';
import type { TextItem } from '@/logic/reference/types';
import { hasTranslation } from '@/logic/ruleset/localization';
import { joinCaption } from '@/logic/text/joinCaption';

interface RuleBodyProps {
  item: TextItem;
  /** Starts the caption with the item's kind, such as "Spell". */
  showKind: boolean;
}

/** The caption and the full text of a rule, item, skill or spell. */
export function RuleBody({ item, showKind }: RuleBodyProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const language = useLanguage();
  const caption = joinCaption([
    showKind && t(`browse.kinds.${item.kind}`),
    item.ownerNames?.map(localize).join(', '),
    !hasTranslation(item.text, language) && t('browse.englishOnly'),
  ]);
  return (
    <View style={styles.body}>
      {caption !== '' && (
        <AppText variant="caption" color="textMutedOnSurface">
          {caption}
        </AppText>
      )}
      <AppText>{localize(item.text)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
});
