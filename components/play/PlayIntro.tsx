import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { ListEvaluation } from '@/logic/lists/types';

/** Above the cards: the list's status and how to record a wound, or the empty state. */
export function PlayIntro({ evaluation }: { evaluation: ListEvaluation }): ReactElement {
  const { t } = useTranslation();
  const isEmpty = evaluation.entries.length === 0;
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <AppText variant="secondary" color="textMutedOnBackground" style={layout.fill}>
          {isEmpty ? t('common.models', { count: 0 }) : t('play.hint')}
        </AppText>
        <StatusBadge status={evaluation.status} />
      </View>
      {isEmpty && (
        <MessagePanel
          icon="groups"
          title={t('play.empty.title')}
          message={t('play.empty.message')}
        />
      )}
    </View>
  );
}
