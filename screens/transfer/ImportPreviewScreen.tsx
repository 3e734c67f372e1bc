import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntrySummary } from '@/components/editor/EntrySummary';
import { useWarbandName } from '@/components/lists/useWarbandName';
import { ConfirmButton } from '@/components/transfer/ConfirmButton';
import { IssueSummary } from '@/components/transfer/IssueSummary';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLanguage } from '@/components/ui/useLocalize';
import { ValidationSummary } from '@/components/validation/ValidationSummary';
import { spacing } from '@/constants/theme';
import { useListImport } from '@/hooks/useListImport';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSharedList } from '@/hooks/useSharedList';
import { evaluateList } from '@/logic/lists/evaluateList';
import { hasEntryError } from '@/logic/lists/issues';
import type { ListContent } from '@/logic/transfer/contentSchema';

export function ImportPreviewScreen({ content }: { content: ListContent }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useScreenNavigation();
  const navigation = useNavigation();
  const ruleset = useRuleset();
  const { list, hasStoredEqual } = useSharedList(content);
  const { status, storeLists } = useListImport();
  const evaluation = evaluateList(list, ruleset, useLanguage());
  const { warband, entries, issues, modelCount } = evaluation;
  const warbandName = useWarbandName(warband);
  const { dataVersion } = ruleset.info;

  async function addList(): Promise<void> {
    const isStored = await storeLists([list]);
    // The player may have gone back during the write.
    if (!isStored || !navigation.isFocused()) return;
    router.dismissTo('/');
    router.push(`/lists/${list.id}`);
  }

  return (
    <Screen
      title={t('transfer.import.title')}
      warband={warband}
      onBack={goBack}
      footer={
        <ConfirmButton
          label={t('transfer.import.add')}
          isSaving={status === 'saving' || status === 'saved'}
          hasFailed={status === 'failed'}
          onPress={addList}
        />
      }
    >
      <ScreenList
        data={entries}
        keyExtractor={(entry) => entry.id}
        ListHeaderComponent={
          <View style={[layout.column, layout.stack, styles.header]}>
            <ValidationSummary list={list} evaluation={evaluation} />
            {list.dataVersion < dataVersion && (
              <Notice tone="info" message={t('transfer.import.olderRules')} />
            )}
            {list.dataVersion > dataVersion && (
              <Notice tone="info" message={t('transfer.import.newerRules')} />
            )}
            {hasStoredEqual && <Notice tone="info" message={t('transfer.import.alreadyStored')} />}
            {issues.length > 0 && <IssueSummary evaluation={evaluation} />}
            <SectionHeader title={t('common.models', { count: modelCount })} detail={warbandName} />
            {entries.length === 0 && (
              <AppText color="textMutedOnBackground">{t('transfer.import.noEntries')}</AppText>
            )}
          </View>
        }
        renderItem={({ item: entry }) => (
          <Card accessible invalid={hasEntryError(issues, entry.id)}>
            <EntrySummary
              entry={entry}
              warband={warband}
              hasError={hasEntryError(issues, entry.id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
});
