import { useTheme } from 'react-native-paper';
import type { AppTheme, Palette } from '../../utils/theme';

export const usePalette = (): Palette => useTheme<AppTheme>().palette;
