// A browser makes room for its keyboard by itself.
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

export const KeyboardRoot = Fragment;
export const AboveKeyboard = View;
export const OnKeyboard = View;
export const KeyboardScroll = ScrollView;
