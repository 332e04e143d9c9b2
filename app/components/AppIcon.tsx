import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { size } from '../utils/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface AppIconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** A Material icon. It is decoration: the control around it carries the label. */
export function AppIcon({ name, color, size: iconSize = size.icon }: AppIconProps): ReactElement {
  return <MaterialIcons name={name} color={color} size={iconSize} aria-hidden />;
}
