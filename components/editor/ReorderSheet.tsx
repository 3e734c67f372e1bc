import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Portrait } from '@/components/ui/Portrait';
import { useLocalize } from '@/components/ui/useLocalize';
import { motion } from '@/constants/theme';
import type { ListEvaluation } from '@/logic/lists/types';

import { getEntryTitle } from './entryText';

interface ReorderSheetProps {
  evaluation: ListEvaluation;
  onMove: (entryId: string, offset: number) => void;
  onClose: () => void;
}

export function ReorderSheet({
  evaluation: { entries, warband },
  onMove,
  onClose,
}: ReorderSheetProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <BottomSheet title={t('lists.menu.reorder')} onClose={onClose}>
      {entries.map((entry, index) => {
        const name = getEntryTitle(entry, localize);
        return (
          <Animated.View
            key={entry.id}
            layout={LinearTransition.duration(motion.durationMs)}
            style={layout.row}
          >
            <Portrait subject={entry.profile} warband={warband} size={36} />
            <AppText variant="rowTitle" style={layout.fill}>
              {name}
            </AppText>
            <Button
              variant="secondary"
              shape="icon"
              icon="arrow-upward"
              label={t('editor.moveUp', { name })}
              disabled={index === 0}
              onPress={() => onMove(entry.id, -1)}
            />
            <Button
              variant="secondary"
              shape="icon"
              icon="arrow-downward"
              label={t('editor.moveDown', { name })}
              disabled={index === entries.length - 1}
              onPress={() => onMove(entry.id, 1)}
            />
          </Animated.View>
        );
      })}
    </BottomSheet>
  );
}
