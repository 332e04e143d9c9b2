import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';

export function MutedText({ style, variant = 'bodyMedium', ...props }: ComponentProps<typeof Text>): ReactElement {
  return <Text variant={variant} style={[{ color: usePalette().mutedText }, style]} {...props} />;
}
