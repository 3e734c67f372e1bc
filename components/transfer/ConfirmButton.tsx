import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';

interface ConfirmButtonProps {
  label: string;
  isSaving: boolean;
  hasFailed: boolean;
  onPress: () => void;
}

/** The footer of a preview. A failure is shown here, so that it is visible at any scroll offset. */
export function ConfirmButton({
  label,
  isSaving,
  hasFailed,
  onPress,
}: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, layout.stack]}>
      {hasFailed && <Notice tone="error" message={t('transfer.saveFailed')} />}
      <Button label={label} icon="check" busy={isSaving} onPress={onPress} />
    </View>
  );
}
