import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { size } from '../utils/theme';

export type GlyphName = keyof typeof MaterialIcons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  color?: string;
  size?: number;
}

/** A Material icon. It is decoration: the control around it carries the label. */
export function Glyph({ name, color, size: glyphSize = size.icon }: GlyphProps): ReactElement {
  return <MaterialIcons name={name} color={color} size={glyphSize} aria-hidden />;
}
