import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider, KeyboardStickyView } from 'react-native-keyboard-controller';

export const KeyboardRoot = KeyboardProvider;
export const AboveKeyboard = KeyboardAvoidingView;
export const OnKeyboard = KeyboardStickyView;
export const KeyboardScroll = KeyboardAwareScrollView;
