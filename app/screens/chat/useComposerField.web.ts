import { useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { ComposerField } from './useComposerField';

/** Safari ends an input method's composition just before the Enter that confirms it, and marks that key with this code. */
const COMPOSING_KEY_CODE = 229;

const isComputer = (): boolean => window.matchMedia('(pointer: fine)').matches;

/** Makes a text area grow with its text. On a computer, Enter sends and Shift+Enter makes a new line. */
export function useComposerField(text: string, onSend: () => void): ComposerField {
  const ref = useRef<TextInput>(null);

  useLayoutEffect(() => {
    const area = ref.current as unknown as HTMLTextAreaElement;
    area.style.height = 'auto';
    if (text !== '') area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
  }, [text]);

  return {
    ref,
    numberOfLines: 1,
    autoFocus: isComputer(),
    onKeyPress: event => {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE || !isComputer()) return;
      event.preventDefault();
      onSend();
    },
  };
}
