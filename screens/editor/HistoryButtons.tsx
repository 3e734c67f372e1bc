import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useEditHistory } from '@/hooks/useEditHistory';
import { useListEdits } from '@/hooks/useListEdits';

export function HistoryButtons({ listId }: { listId: string }): ReactElement {
  const { t } = useTranslation();
  const { undoStack, redoStack } = useEditHistory(listId);
  const { undo, redo } = useListEdits(listId);
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="undo"
        variant="plain"
        label={t('editor.undoEdit')}
        disabled={undoStack.length === 0}
        onPress={undo}
      />
      <IconButton
        icon="redo"
        variant="plain"
        label={t('editor.redoEdit')}
        disabled={redoStack.length === 0}
        onPress={redo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
