import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

export const KeyboardRoot = KeyboardProvider;
export const AboveKeyboard = KeyboardAvoidingView;
export const KeyboardScroll = KeyboardAwareScrollView;
