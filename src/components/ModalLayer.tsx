import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useTheme } from '../theme/useTheme';
import { Overlay } from './Overlay';

export const MODAL_ANIMATION_MS = 220;

interface ModalLayerProps {
  children: ReactNode;
  onClose: () => void;
  /** Keeps the keyboard of an input inside `children`; any other modal would open under it. */
  hasTextInput?: boolean;
}

/** The dimmed layer behind a sheet or a dialog. A tap on it, Android back and the escape gesture close it. */
export function ModalLayer({ children, onClose, hasTextInput = false }: ModalLayerProps) {
  const { colors } = useTheme();
  useEffect(() => {
    if (!hasTextInput) Keyboard.dismiss();
  }, [hasTextInput]);
  return (
    <Overlay onClose={onClose}>
      <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <Animated.View
          entering={FadeIn.duration(MODAL_ANIMATION_MS)}
          exiting={FadeOut.duration(MODAL_ANIMATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <Pressable role="button" aria-label="Close" onPress={onClose} style={StyleSheet.absoluteFill} />
        </Animated.View>
        {children}
      </View>
    </Overlay>
  );
}
