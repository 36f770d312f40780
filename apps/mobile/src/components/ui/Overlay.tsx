import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '../../theme';
import { OverlaidContext } from './Touchable';
import { useModalGone } from './useModalGone';

let lastClosing = Promise.resolve();

/** iOS drops a modal, picker or share sheet that opens while another modal is still leaving. */
export const afterOverlaysClose = () => lastClosing;

/** Whether the modal is up. It waits for any other to leave first, and makes others wait for it. */
function useTurnOnScreen(visible: boolean) {
  const [shown, setShown] = useState(false);
  const finishClosing = useRef<() => void>(undefined);

  useLayoutEffect(() => {
    if (!visible && shown) {
      lastClosing = new Promise((resolve) => (finishClosing.current = resolve));
      setShown(false);
    }
  }, [visible, shown]);

  useEffect(() => {
    let wanted = visible;
    void afterOverlaysClose().then(() => {
      if (!wanted) return;
      // A modal avoids only a keyboard that opens after it does.
      Keyboard.dismiss();
      setShown(true);
    });
    return () => {
      wanted = false;
    };
  }, [visible]);

  useEffect(() => () => finishClosing.current?.(), []);

  return { shown, noteHidden: () => finishClosing.current?.() };
}

interface OverlayProps {
  visible: boolean;
  placement: 'bottom' | 'centre';
  onClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The one place that uses react-native-modal. */
export function Overlay({ visible, placement, onClose, onHidden, children }: OverlayProps) {
  const { width, height } = useWindowDimensions();
  const { shown, noteHidden } = useTurnOnScreen(visible);
  const { backdrop } = usePalette();
  const [hasArrived, setArrived] = useState(false);
  const whenGone = useModalGone(() => {
    setArrived(false);
    noteHidden();
    onHidden?.();
  });
  const slides = !useReducedMotion() && placement === 'bottom';
  return (
    <Modal
      isVisible={shown}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={220}
      animationOutTiming={160}
      backdropTransitionInTiming={220}
      // A backdrop that outlasts its content flickers.
      backdropTransitionOutTiming={1}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Dismiss"
          // The second half of a double tap lands here, and must not close what the first half opened.
          disabled={!hasArrived}
          onPress={onClose}
          style={[styles.backdrop, { backgroundColor: backdrop }]}
        />
      }
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver
      onModalShow={() => setArrived(true)}
      onBackButtonPress={onClose}
      {...whenGone}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles[placement]} onAccessibilityEscape={onClose}>
        <OverlaidContext value>{children}</OverlaidContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
