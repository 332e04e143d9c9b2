import { View } from 'react-native';

/** A `CellRendererComponent` for FlashList. A phone's screen reader goes by position, so only the web build has work to do. */
export const ReadingOrderCell = View;
