import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComparisonFigures } from '@/components/compare/ComparisonFigures';
import { EntryDifferences } from '@/components/compare/EntryDifferences';
import { ListSlot } from '@/components/compare/ListSlot';
import type { Side } from '@/components/compare/sides';
import { AppText } from '@/components/ui/AppText';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { spacing } from '@/constants/theme';
import { useListEvaluation } from '@/hooks/useListEvaluation';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';

import { ListPickerSheet } from './ListPickerSheet';

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useScreenNavigation();
  const { firstListId = '' } = useLocalSearchParams<{ firstListId?: string }>();
  const [listIds, setListIds] = useState<Record<Side, string>>({ first: firstListId, second: '' });
  const [pickerSide, setPickerSide] = useState<Side | null>(null);
  const first = useListEvaluation(listIds.first);
  const second = useListEvaluation(listIds.second);

  return (
    <Screen title={t('compare.title')} warband={first?.evaluation.warband} onBack={goBack}>
      <ScreenScrollView>
        <View style={styles.slots}>
          <ListSlot side="first" selection={first} onPress={() => setPickerSide('first')} />
          <ListSlot side="second" selection={second} onPress={() => setPickerSide('second')} />
        </View>
        {first && second ? (
          <>
            <ComparisonFigures first={first.evaluation} second={second.evaluation} />
            {first.list.warbandId === second.list.warbandId ? (
              <EntryDifferences first={first.evaluation} second={second.evaluation} />
            ) : (
              <AppText variant="secondary" color="textMutedOnBackground" centered>
                {t('compare.differentWarbands')}
              </AppText>
            )}
          </>
        ) : (
          <MessagePanel
            icon="compare-arrows"
            title={t('compare.prompt.title')}
            message={t('compare.prompt.message')}
          />
        )}
      </ScreenScrollView>
      {pickerSide && (
        <ListPickerSheet
          title={pickerSide === 'first' ? t('compare.pickFirst') : t('compare.pickSecond')}
          excludedListId={pickerSide === 'first' ? listIds.second : listIds.first}
          onSelect={(listId) => {
            setListIds({ ...listIds, [pickerSide]: listId });
            setPickerSide(null);
          }}
          onClose={() => setPickerSide(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
});
