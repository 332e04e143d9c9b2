import type { ReactElement } from 'react';
import { usePalette } from '../hooks/display/usePalette';
import { size } from '../utils/theme';
import { AppIcon } from './AppIcon';

/** The look of a switch, inside a control that is large enough for a thumb and has the switch's role. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const { primary, outline } = usePalette();
  return <AppIcon name={isOn ? 'toggle-on' : 'toggle-off'} color={isOn ? primary : outline} size={size.touch} />;
}
