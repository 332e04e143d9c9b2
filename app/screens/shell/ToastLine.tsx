import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useShownToast } from '../../hooks/useToast';
import { size, space } from '../../utils/theme';

const SHOWN_FOR_MS = 5000;

export function ToastLine(): ReactElement | null {
  const { note, hide } = useShownToast();
  if (!note) return null;
  return (
    <Snackbar key={note.id} visible role="alert" duration={SHOWN_FOR_MS} onDismiss={hide} action={note.action} wrapperStyle={styles.place}>
      {note.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Above a tab bar, a composer or a footer's main action.
  place: { bottom: size.mainAction + space.xl, maxWidth: size.dialog, alignSelf: 'center' },
});
