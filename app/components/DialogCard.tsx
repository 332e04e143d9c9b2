import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../hooks/display/usePalette';
import { radius, size, space } from '../utils/theme';
import { AboveKeyboard } from './keyboard/keyboardViews';
import { Backdrop, Overlay } from './Overlay';

type DialogCardProps = PropsWithChildren<{
  label: string;
  onClose: () => void;
  /** A stray tap beside the card must not lose what was typed into it. */
  holdsInput?: boolean;
}>;

export function DialogCard({ label, onClose, holdsInput, children }: DialogCardProps): ReactElement {
  const { surface } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <AboveKeyboard behavior="padding" style={styles.fill}>
        <View style={[styles.place, { paddingTop: top + space.sm, paddingBottom: bottom + space.sm }]}>
          {!holdsInput && <Backdrop onTap={onClose} />}
          <View style={[styles.card, { backgroundColor: surface }]}>{children}</View>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  place: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
  card: { flexShrink: 1, width: '100%', maxWidth: size.dialog, borderRadius: radius.lg, overflow: 'hidden' },
});
