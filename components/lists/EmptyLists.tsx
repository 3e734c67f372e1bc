import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Crest } from '@/components/ui/Crest';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { layout } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/LinkButton';
import { spacing } from '@/constants/theme';
import type { Warband } from '@/logic/ruleset/schema';

interface EmptyListsProps {
  warbands: Warband[];
  onCreate: () => void;
  onBrowse: () => void;
  onImport: () => void;
  onRestore: () => void;
}

export function EmptyLists({
  warbands,
  onCreate,
  onBrowse,
  onImport,
  onRestore,
}: EmptyListsProps): ReactElement {
  const { t } = useTranslation();
  const [centerWarband, leftWarband, rightWarband] = warbands;
  return (
    <View style={[layout.column, styles.content]}>
      <FramedPanel style={styles.panel}>
        <View style={styles.crests}>
          {leftWarband && <Crest warband={leftWarband} width={54} />}
          {centerWarband && <Crest warband={centerWarband} width={76} />}
          {rightWarband && <Crest warband={rightWarband} width={54} />}
        </View>
        <AppText role="heading" variant="screenTitle" centered>
          {t('lists.empty.title')}
        </AppText>
        <AppText color="textMutedOnSurface" centered>
          {t('lists.empty.message')}
        </AppText>
        <Button icon="add" label={t('lists.empty.create')} onPress={onCreate} />
      </FramedPanel>
      <View style={styles.secondaryActions}>
        <Button variant="secondary" icon="menu-book" label={t('lists.browse')} onPress={onBrowse} />
        <View style={styles.links}>
          <LinkButton color="accent" label={t('lists.import')} onPress={onImport} />
          <LinkButton color="accent" label={t('lists.restore')} onPress={onRestore} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xl },
  panel: { padding: spacing.lg, paddingTop: spacing.xl },
  crests: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
  },
  secondaryActions: { gap: spacing.md, paddingHorizontal: spacing.xl },
  links: { alignItems: 'center' },
});
