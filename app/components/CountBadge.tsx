import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';
import { fontSize, paperThemes } from '../utils/theme';

/** A badge does not grow with large text, so larger digits would be cut. */
const MAX_FONT_SCALE = 1.3;

export const badgeText = (count: number): string => (count > 99 ? '99+' : String(count));

/** Shows nothing at zero. Screen readers skip it, so put the count in the label of the control around it. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { accent, onAccent } = usePalette();
  if (count === 0) return null;
  return (
    <Badge aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.badge, { backgroundColor: accent, color: onAccent }]}>
      {badgeText(count)}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'auto', fontFamily: paperThemes.light.fonts.labelMedium.fontFamily, fontSize: fontSize.xs, fontWeight: '700' },
});
