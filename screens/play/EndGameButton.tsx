import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useGameInProgress } from '@/hooks/useGameInProgress';
import { useGameActions } from '@/hooks/useGameSession';

/** Resets the trackers after a confirmation. Disabled while there is nothing to reset. */
export function EndGameButton({ listId }: { listId: string }): ReactElement {
  const { t } = useTranslation();
  const isGameInProgress = useGameInProgress(listId);
  const { endGame } = useGameActions(listId);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmEndGame(): void {
    setIsConfirming(false);
    endGame();
  }

  return (
    <>
      <Button
        label={t('play.endGame.action')}
        icon="sports-score"
        variant="secondary"
        shape="stacked"
        disabled={!isGameInProgress}
        onPress={() => setIsConfirming(true)}
        grow
      />
      {isConfirming && (
        <Dialog
          title={t('play.endGame.title')}
          message={t('play.endGame.message')}
          confirmLabel={t('play.endGame.confirm')}
          cancelLabel={t('play.endGame.cancel')}
          destructive
          onConfirm={confirmEndGame}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
