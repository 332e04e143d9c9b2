import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { fontSize, radius, size, space, type AppTheme } from '../utils/theme';
import { AppIcon, type IconName } from './AppIcon';

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** `main` is the one dominant action of a screen. */
  kind?: 'main' | 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function paintOf(
  { colors }: AppTheme,
  isDestructive: boolean,
  isInert: boolean
): Record<'fill' | 'onFill' | 'foreground' | 'edge', string> {
  const { surfaceDisabled, onSurfaceDisabled, outline } = colors;
  if (isInert) return { fill: surfaceDisabled, onFill: onSurfaceDisabled, foreground: onSurfaceDisabled, edge: surfaceDisabled };
  if (isDestructive) return { fill: colors.error, onFill: colors.onError, foreground: colors.error, edge: outline };
  return { fill: colors.primary, onFill: colors.onPrimary, foreground: colors.primary, edge: outline };
}

/** Its label wraps. Paper's `Button` cuts it to one line, which German and large text do not fit. */
export function ActionButton(props: ActionButtonProps): ReactElement {
  const {
    label,
    onPress,
    kind = 'outlined',
    icon,
    isDestructive = false,
    isDisabled,
    isLoading,
    accessibilityLabel = label,
    style,
  } = props;
  const isInert = Boolean(isDisabled || isLoading);
  const paint = paintOf(useTheme<AppTheme>(), isDestructive, isInert);
  const isMain = kind === 'main';
  const isFilled = isMain || kind === 'filled';
  const color = isFilled ? paint.onFill : paint.foreground;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isInert}
      onPress={() => onPress()}
      style={[
        styles.button,
        isMain && styles.main,
        isFilled && { backgroundColor: paint.fill },
        kind === 'outlined' && [styles.outlined, { borderColor: paint.edge }],
        style,
      ]}
    >
      <View style={[styles.face, kind === 'plain' && styles.plainFace]}>
        {isLoading ? <ActivityIndicator aria-hidden color={color} /> : icon && <AppIcon name={icon} color={color} size={size.smallIcon} />}
        <Text variant="labelLarge" selectable={false} style={[styles.label, isMain && styles.mainLabel, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.md },
  main: { minHeight: size.mainAction },
  outlined: { borderWidth: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  plainFace: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  mainLabel: { fontSize: fontSize.lg, lineHeight: fontSize.xxl, fontWeight: '600' },
});
