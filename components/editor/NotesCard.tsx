import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function NotesCard({ notes, onEdit }: { notes: string; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <SectionHeader title={t('lists.menu.notes')} />
      <PressableCard onPress={onEdit} style={layout.row}>
        <AppText style={layout.fill}>{notes}</AppText>
        <Icon name="edit" size={20} color="textMutedOnSurface" />
      </PressableCard>
    </View>
  );
}
