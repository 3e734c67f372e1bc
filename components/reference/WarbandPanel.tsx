import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Crest } from '@/components/ui/Crest';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { layout } from '@/components/ui/layout';
import { useLocalize } from '@/components/ui/useLocalize';
import type { Warband } from '@/logic/ruleset/schema';

import { formatModelRange } from './formatters';

export function WarbandPanel({ warband }: { warband: Warband }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <FramedPanel style={layout.row}>
      <Crest warband={warband} width={60} />
      <View style={layout.fill}>
        <AppText variant="rowTitle">{formatModelRange(warband, t)}</AppText>
        <AppText variant="secondary">{localize(warband.description)}</AppText>
      </View>
    </FramedPanel>
  );
}
