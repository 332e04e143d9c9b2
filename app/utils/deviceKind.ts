import { Platform } from 'react-native';

export const isAndroidDevice: boolean = Platform.OS === 'android';
