import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Snackbar } from '@/components/ui/Snackbar';
import { spacing } from '@/constants/theme';
import type { ExportNotice } from '@/logic/export/types';

interface ExportNoticeBarProps {
  notice: ExportNotice;
  onRetryFile: () => void;
  onTimeout: () => void;
}

/** A confirmation disappears by itself; an error stays until the next action. */
export function ExportNoticeBar({
  notice,
  onRetryFile,
  onTimeout,
}: ExportNoticeBarProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`export.notices.${notice}`);
  if (notice === 'copied')
    return <Snackbar tone="success" message={message} onTimeout={onTimeout} />;
  const retryAction = { label: t('common.retry'), onPress: onRetryFile };
  return (
    <View style={[layout.column, styles.bar]}>
      <Notice
        tone="error"
        message={message}
        action={notice === 'fileFailed' ? retryAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.md },
});
