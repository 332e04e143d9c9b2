import { useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { size } from '../../utils/theme';
import type { ComposerField } from './useComposerField';

/** Safari ends an input method's composition just before the Enter that confirms it, and marks that key with this code. */
const COMPOSING_KEY_CODE = 229;

/** The draft outlives a reload, so it need not hold back a new version of the app. */
const KEPT_ON_DEVICE = { dataSet: { kept: true } };

const isComputer = (): boolean => window.matchMedia('(pointer: fine)').matches;

function fitToText(area: HTMLTextAreaElement): void {
  if (area.value === '') return void area.style.removeProperty('height');
  // The margin holds the area's place while it shrinks to be measured, or the messages above would lose their scroll position.
  Object.assign(area.style, { marginTop: `${area.offsetHeight - size.touch}px`, height: '' });
  Object.assign(area.style, { height: `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`, marginTop: '' });
}

/** Makes a text area grow with its text. On a computer, Enter sends and Shift+Enter makes a new line. */
export function useComposerField(text: string, onSend: () => void): ComposerField {
  const ref = useRef<TextInput>(null);

  useLayoutEffect(() => fitToText(ref.current as unknown as HTMLTextAreaElement), [text]);

  return {
    ref,
    ...KEPT_ON_DEVICE,
    numberOfLines: 1,
    // In a frame, as on the demo's page, it would take the focus from its neighbours.
    autoFocus: isComputer() && window.top === window,
    onKeyPress: event => {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE || !isComputer()) return;
      event.preventDefault();
      onSend();
    },
  };
}
