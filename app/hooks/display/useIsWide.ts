import { useWindowDimensions } from 'react-native';
import { size } from '../../utils/theme';

export const useIsWide = (): boolean => useWindowDimensions().width >= size.wideFrom;

export const useHasRoomBeside = (): boolean => useWindowDimensions().width >= size.besideFrom;
