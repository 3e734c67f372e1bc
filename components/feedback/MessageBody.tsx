import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { truncateCodePoints } from '@/logic/text/codePoints';

const EXCERPT_LENGTH = 160;
const EXCERPT_LINE_COUNT = 4;

/** The text of a message, shortened until it is expanded. It is selectable, for copying. */
export function MessageBody({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncateCodePoints(body, EXCERPT_LENGTH)
    .split('\n', EXCERPT_LINE_COUNT)
    .join('\n');
  const isTruncated = !isExpanded && excerpt !== body;
  return (
    <View>
      <AppText selectable>{isTruncated ? `${excerpt.trimEnd()}…` : body}</AppText>
      {isTruncated && (
        <LinkButton label={t('contact.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}
