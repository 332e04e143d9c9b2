import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import { fontSize, radius, space } from '../../utils/theme';

export function DayLabel({ at, now }: { at: number; now: number }): ReactElement {
  const { background, foreground } = usePalette().tones.neutral;
  return <Text style={[styles.day, { backgroundColor: background, color: foreground }]}>{useFormats().day(at, now)}</Text>;
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginBottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    fontSize: fontSize.xs,
    fontWeight: '600',
  },
});
