import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { colors } from '@/constants/theme';

const IsInsideOverlayContext = createContext(false);

interface OverlayProps {
  /** Called for a tap outside the content, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The native modal under a BottomSheet or Dialog. iOS cannot present one modal while it dismisses
 * another, so wrap a sheet and the dialog that replaces it in one Overlay: nested ones share it.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const isInsideOverlay = use(IsInsideOverlayContext);
  if (isInsideOverlay) return <>{children}</>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        <IsInsideOverlayContext value>{children}</IsInsideOverlayContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
