import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useLayoutEffect, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useCountAsOverlay } from '../hooks/display/useOverlays';
import { usePalette } from '../hooks/display/usePalette';
import { PlaceContext } from './taps/places';
import { TapArea } from './taps/TapArea';
import { blockLastTouch } from './taps/tapGuard';

/** `useIsFocused` throws on the customer's page, which has no navigator. */
function useIsScreenInFront(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * The modal under every dialog and sheet. Unlike Paper's `Modal` and `Dialog`, it holds the focus and closes on Escape.
 * It is hidden while another screen covers its own, for example after a tap on a notification.
 */
export function Overlay({ label, onClose, children }: PropsWithChildren<{ label: string; onClose: () => void }>): ReactElement {
  const { scrim } = usePalette();
  const isVisible = useIsScreenInFront();
  useCountAsOverlay(isVisible);

  useLayoutEffect(() => {
    blockLastTouch();
    return blockLastTouch;
  }, []);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <TapArea style={{ backgroundColor: scrim }}>
        {/* A modal stays where it is, whatever moves behind it. */}
        <PlaceContext value="">{children}</PlaceContext>
      </TapArea>
    </Modal>
  );
}

/** Takes a tap beside a dialog. Unlike a `Pressable`, it can never be given the focus. */
export function Backdrop({ onTap }: { onTap: () => void }): ReactElement {
  return <View onStartShouldSetResponder={() => true} onResponderRelease={() => onTap()} style={StyleSheet.absoluteFill} />;
}
