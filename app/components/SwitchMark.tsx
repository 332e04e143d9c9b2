import type { ReactElement } from 'react';
import { usePalette } from '../hooks/usePalette';
import { size } from '../utils/theme';
import { Glyph } from './Glyph';

/** The look of a switch, inside a control that is large enough for a thumb and has the switch's role. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const { primary, outline } = usePalette();
  return <Glyph name={isOn ? 'toggle-on' : 'toggle-off'} color={isOn ? primary : outline} size={size.touch} />;
}
