import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';
import { cardShadow, radius, space } from '../utils/theme';

type PanelProps = PropsWithChildren<{
  title?: string;
  /** For rows that run from edge to edge. */
  isFlush?: boolean;
  /** Makes the whole card one button. */
  press?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}>;

/** A rounded card on the screen's ground. */
export function Panel({ title, isFlush, press, style, children }: PanelProps): ReactElement {
  const cardStyle = [styles.card, { backgroundColor: usePalette().surface }, style];
  const content = (
    <View style={!isFlush && styles.padded}>
      {title !== undefined && (
        <Text variant="titleMedium" role="heading" aria-level={2} style={isFlush && styles.flushTitle}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
  if (!press) return <View style={cardStyle}>{content}</View>;
  return (
    <TouchableRipple borderless role="button" aria-label={press.label} onPress={press.onPress} style={cardStyle}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, boxShadow: cardShadow, overflow: 'hidden' },
  padded: { padding: space.md, gap: space.sm },
  flushTitle: { padding: space.md, paddingBottom: space.xs },
});
