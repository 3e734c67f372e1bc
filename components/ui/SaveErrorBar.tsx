import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';

import { layout } from './layout';
import { Notice } from './Notice';

/** Sits under every screen while a write has failed. */
export function SaveErrorBar({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.statusError, paddingBottom: insets.bottom }}>
      <View style={[layout.column, { paddingHorizontal: 0 }]}>
        <Notice
          tone="error"
          message={t('common.errors.saveFailed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </View>
    </View>
  );
}
