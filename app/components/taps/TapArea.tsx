import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { blockedAreas, recordTouch } from './tapGuard';

function watchTouch({ nativeEvent }: GestureResponderEvent): boolean {
  recordTouch(nativeEvent.pageX, nativeEvent.pageY);
  return false;
}

function Covers(): ReactElement {
  return (
    <View style={styles.covers}>
      {useStore(blockedAreas).map(({ id, x, y, width, height }) => (
        <View key={id} onStartShouldSetResponder={() => true} style={[styles.cover, { left: x, top: y, width, height }]} />
      ))}
    </View>
  );
}

/** Fills a window: the app's, or a modal's. It notes where each touch lands, and lays an invisible cover on each blocked area. */
export function TapArea({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  return (
    <View onStartShouldSetResponderCapture={watchTouch} style={[styles.area, style]}>
      {children}
      <Covers />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  covers: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-none' },
  cover: { position: 'absolute' },
});
