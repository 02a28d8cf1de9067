import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { KeyboardToolbar } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { useColors } from '@/theme/theme-context';

/** Shows what render returns above the app, and resolves with the argument of close. */
type PresentOverlay = <Result>(
  render: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

type Overlay = { id: number; content: ReactNode; dismiss(): void };

const OverlayContext = createContext<PresentOverlay | null>(null);

/** Overlay content is outside the navigator, and does not re-render with its caller. */
export function usePresentOverlay(): PresentOverlay {
  const presentOverlay = use(OverlayContext);
  if (!presentOverlay) throw new Error('usePresentOverlay was called outside OverlayProvider');
  return presentOverlay;
}

/**
 * Hosts sheets and dialogs as plain views. A native modal would hide toasts, and iOS refuses to
 * present a composer or picker while one is closing.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const backgroundColor = useColors().background;
  const lastIdRef = useRef(0);
  const topOverlay = overlays.at(-1);

  function presentOverlay<Result>(
    render: (close: (result: Result | null) => void) => ReactNode,
  ): Promise<Result | null> {
    Keyboard.dismiss();
    Toast.hide();
    lastIdRef.current += 1;
    const id = lastIdRef.current;
    return new Promise((resolve) => {
      function closeOverlay(result: Result | null): void {
        Keyboard.dismiss();
        setOverlays((current) => current.filter((overlay) => overlay.id !== id));
        resolve(result);
      }
      const overlay = { id, content: render(closeOverlay), dismiss: () => closeOverlay(null) };
      setOverlays((current) => [...current, overlay]);
    });
  }

  useEffect(() => {
    if (!topOverlay || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topOverlay.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [topOverlay]);

  return (
    <OverlayContext value={presentOverlay}>
      <View
        collapsable={false}
        aria-hidden={topOverlay !== undefined}
        style={[styles.fill, { backgroundColor }]}
      >
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topOverlay}
          onAccessibilityEscape={overlay.dismiss}
          style={StyleSheet.absoluteFill}
        >
          {/* Keeps Previous and Next from moving to a field of the screen underneath. */}
          <KeyboardToolbar.Group style={styles.fill}>{overlay.content}</KeyboardToolbar.Group>
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
