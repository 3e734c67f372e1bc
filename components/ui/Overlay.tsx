import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { colors } from '@/constants/theme';

type CloseHandler = () => void;

/** Lets a nested Overlay replace the close handler of the modal that it shares. */
const SetCloseHandlerContext = createContext<((handler: CloseHandler | null) => void) | null>(null);

interface OverlayProps {
  /** Called for a tap outside the content, Android's Back and VoiceOver's escape gesture. */
  onClose: CloseHandler;
  children: ReactNode;
}

function NativeModal({ onClose, children }: OverlayProps): ReactElement {
  const nestedHandlerRef = useRef<CloseHandler | null>(null);

  function setNestedHandler(handler: CloseHandler | null): void {
    nestedHandlerRef.current = handler;
  }

  function requestClose(): void {
    (nestedHandlerRef.current ?? onClose)();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.scrim}
        onAccessibilityEscape={requestClose}
      >
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          onPress={requestClose}
          style={styles.backdrop}
        />
        <SetCloseHandlerContext value={setNestedHandler}>{children}</SetCloseHandlerContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * The native modal under a BottomSheet or Dialog. iOS cannot present one modal while it dismisses
 * another, so wrap a sheet and the dialog that replaces it in one Overlay: nested ones share it.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const setCloseHandler = use(SetCloseHandlerContext);
  useEffect(() => {
    setCloseHandler?.(onClose);
    return () => setCloseHandler?.(null);
  }, [setCloseHandler, onClose]);
  return setCloseHandler ? (
    <>{children}</>
  ) : (
    <NativeModal onClose={onClose}>{children}</NativeModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
