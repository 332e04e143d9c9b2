import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../hooks/usePalette';
import { radius, size, space } from '../utils/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { MutedText } from './MutedText';

interface EmptyNoteProps {
  icon: GlyphName;
  title: string;
  hint?: string;
  action?: ActionButtonProps;
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyNote({ icon, title, hint, action }: EmptyNoteProps): ReactElement {
  const { ground, ink } = usePalette().tones.info;
  return (
    <View style={styles.note}>
      <View style={[styles.disc, { backgroundColor: ground }]}>
        <Glyph name={icon} color={ink} size={space.xl} />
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
