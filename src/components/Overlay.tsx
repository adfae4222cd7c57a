import { useIsFocused } from 'expo-router';
import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay | null>(null);

/**
 * Draws sheets and dialogs above the navigator. They are not native modals, because iOS refuses to present the
 * file picker, the share sheet or another modal while one is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<Record<string, ReactNode>>({});
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays((current) => {
      const updated = { ...current, [id]: content };
      if (content === null) delete updated[id];
      return updated;
    });
  }, []);
  const entries = Object.entries(overlays);
  return (
    <OverlayContext value={setOverlay}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.app}>
        {children}
      </View>
      {entries.map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </OverlayContext>
  );
}

/**
 * Renders `children` in the OverlayHost, outside the screen's own context providers, and calls `onClose` on
 * Android back. A text input must keep its value in state inside `children`, or its cursor jumps.
 */
export function Overlay({ children, onClose }: { children: ReactNode; onClose: () => void }) {
  const id = useId();
  const setOverlay = useContext(OverlayContext);
  if (!setOverlay) throw new Error('Overlay requires an OverlayHost');

  // "Open with" can put another screen on top while an overlay is open.
  const isFocused = useIsFocused();
  const close = useEffectEvent(onClose);

  useLayoutEffect(() => setOverlay(id, isFocused ? children : null), [setOverlay, id, isFocused, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
