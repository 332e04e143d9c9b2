import { useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type ComposerField = TextInputProps & { ref: RefObject<TextInput | null> };

/** A phone's field grows with its text by itself, and its Enter key makes a new line. */
export function useComposerField(_text: string, _onSend: () => void): ComposerField {
  return { ref: useRef<TextInput>(null) };
}
