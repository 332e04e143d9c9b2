// What a `Panel` of rows looks like, for a list that is too long to draw at once.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';
import { radius, space } from '../utils/theme';

export interface PlaceInGroup {
  isFirst: boolean;
  isLast: boolean;
}

export function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="titleMedium" role="heading" aria-level={2} style={styles.heading}>
      {title}
    </Text>
  );
}

/** The rows of a group make one card. */
export function GroupRow({
  isFirst,
  isLast,
  style,
  children,
}: PropsWithChildren<PlaceInGroup & { style?: StyleProp<ViewStyle> }>): ReactElement {
  const { surface } = usePalette();
  return <View style={[styles.row, isFirst && styles.first, isLast && styles.last, { backgroundColor: surface }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  heading: { padding: space.sm, paddingTop: space.md },
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
