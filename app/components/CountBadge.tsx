import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';
import { radius, space } from '../utils/theme';

export const badgeText = (count: number): string => (count > 99 ? '99+' : String(count));

/** A count that asks for attention; nothing at zero. The control around it says the count in its label. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { accent, onAccent } = usePalette();
  if (count === 0) return null;
  return (
    <Text variant="labelMedium" aria-hidden style={[styles.badge, { backgroundColor: accent, color: onAccent }]}>
      {badgeText(count)}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
    textAlign: 'center',
    fontWeight: '700',
  },
});
