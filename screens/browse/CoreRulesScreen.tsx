import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CoreRuleList } from '@/components/reference/CoreRuleList';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { spacing } from '@/constants/theme';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';

import { NotFoundScreen } from '../NotFoundScreen';

export function CoreRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { coreRules = [] } = useRuleset().info;
  if (coreRules.length === 0) return <NotFoundScreen />;
  return (
    <Screen title={t('browse.coreRules.title')} onBack={navigation.goBack}>
      <ScreenScrollView>
        <FramedPanel style={styles.panel}>
          <CoreRuleList coreRules={coreRules} />
        </FramedPanel>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
});
