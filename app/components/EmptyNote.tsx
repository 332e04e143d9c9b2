import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';
import { size, space } from '../utils/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import type { IconName } from './AppIcon';
import { MutedText } from './MutedText';

interface EmptyNoteProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ActionButtonProps;
}

/** An empty state, which says what to do next. */
export function EmptyNote({ icon, title, hint, action }: EmptyNoteProps): ReactElement {
  const { background, foreground } = usePalette().tones.info;
  return (
    <View style={styles.note}>
      <Avatar.Icon icon={icon} color={foreground} style={{ backgroundColor: background }} />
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
  action: { marginTop: space.sm },
  centred: { textAlign: 'center' },
});
