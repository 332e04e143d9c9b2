import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';
import { radius, size, space } from '../utils/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppIcon, type IconName } from './AppIcon';
import { MutedText } from './MutedText';

interface EmptyNoteProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ActionButtonProps;
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyNote({ icon, title, hint, action }: EmptyNoteProps): ReactElement {
  const { background, foreground } = usePalette().tones.info;
  return (
    <View style={styles.note}>
      <View style={[styles.disc, { backgroundColor: background }]}>
        <AppIcon name={icon} color={foreground} size={space.xl} />
      </View>
      <Text variant="titleMedium" style={styles.centred}>
        {title}
      </Text>
      {hint !== undefined && <MutedText style={styles.centred}>{hint}</MutedText>}
      {action && <ActionButton kind="filled" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', alignSelf: 'center', gap: space.sm, maxWidth: size.dialog, padding: space.xl },
  disc: { borderRadius: radius.pill, padding: space.md },
  action: { marginTop: space.sm },
  centred: { textAlign: 'center' },
});
