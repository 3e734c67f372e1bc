import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReferenceList } from '@/components/reference/ReferenceList';
import { WarbandPanel } from '@/components/reference/WarbandPanel';
import { WarbandTabBar } from '@/components/reference/WarbandTabBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLocalize } from '@/components/ui/useLocalize';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { getWarbandTabs, type WarbandTabId } from '@/logic/reference/warbandTabs';

import { NotFoundScreen } from '../NotFoundScreen';

export function WarbandScreen(): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useScreenNavigation();
  const ruleset = useRuleset();
  const { warbandId } = useLocalSearchParams<{ warbandId: string }>();
  const [tabId, setTabId] = useState<WarbandTabId>('units');
  const warband = ruleset.warbands.get(warbandId);
  if (!warband) return <NotFoundScreen subject="warband" />;

  const tabs = getWarbandTabs(warband, ruleset);

  // `dismissTo` returns to an open New list form with its input, or else replaces this screen.
  const startList = (): void =>
    navigation.leaveScreen(() => router.dismissTo({ pathname: '/new', params: { warbandId } }));

  return (
    <Screen
      title={localize(warband.name)}
      warband={warband}
      onBack={navigation.goBack}
      footer={<Button label={t('browse.startList')} icon="add" onPress={startList} grow />}
    >
      <ReferenceList
        sections={tabs.find((tab) => tab.id === tabId)?.sections ?? []}
        ruleset={ruleset}
        warband={warband}
        header={
          <>
            <WarbandPanel warband={warband} />
            <WarbandTabBar tabs={tabs} selectedTabId={tabId} onSelect={setTabId} />
          </>
        }
      />
    </Screen>
  );
}
