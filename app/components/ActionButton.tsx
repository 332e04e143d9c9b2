import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { usePalette } from '../hooks/usePalette';
import { fontSize, radius, size } from '../utils/theme';
import type { GlyphName } from './Glyph';

const MODES = { main: 'contained', filled: 'contained', outlined: 'outlined', plain: 'text' } as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** `main` is the one dominant action of a screen. */
  kind?: keyof typeof MODES;
  icon?: GlyphName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, kind = 'outlined', icon, isDestructive, isDisabled, isLoading, accessibilityLabel = label, style } = props;
  const { error, onError } = usePalette();
  const destructiveColors = MODES[kind] === 'contained' ? { buttonColor: error, textColor: onError } : { textColor: error };
  return (
    <Button
      mode={MODES[kind]}
      icon={icon}
      loading={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, style]}
      contentStyle={kind === 'main' ? styles.mainContent : styles.content}
      labelStyle={kind === 'main' && styles.mainLabel}
      {...(isDestructive && destructiveColors)}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md },
  content: { minHeight: size.touch },
  mainContent: { minHeight: size.mainAction },
  mainLabel: { fontSize: fontSize.lg, lineHeight: fontSize.xxl, fontWeight: '600' },
});
