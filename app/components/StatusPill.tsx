import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../hooks/usePalette';
import { radius, space, type Tone } from '../utils/theme';

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { ground, ink } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      <View style={[styles.dot, { backgroundColor: ink }]} />
      <Text variant="labelLarge" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
