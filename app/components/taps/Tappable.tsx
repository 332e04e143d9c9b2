import type { ComponentProps, ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useTapGuard } from './useTapGuard';

type TappableProps = Omit<ComponentProps<typeof TouchableRipple>, 'onPress'> & {
  onPress: () => void;
  /** For a control that can turn into another in the same place: a text that changes when it does. */
  meaning?: string;
};

/** Paper's `TouchableRipple` with the tap guard. */
export function Tappable({ onPress, meaning, ...props }: TappableProps): ReactElement {
  return <TouchableRipple {...props} {...useTapGuard(onPress, meaning)} />;
}
