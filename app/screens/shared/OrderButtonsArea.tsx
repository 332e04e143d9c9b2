import { useContext, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { PlaceContext } from '../../components/taps/places';
import { IGNORE_TAPS_MS } from '../../components/taps/tapGuard';
import { useToast } from '../../hooks/device/useToast';
import { useChangedElsewhereAt } from '../../hooks/orders/useChangedElsewhereAt';

/** The buttons are drawn a little after the change, and ignore taps from then. */
const EXPLAIN_FOR_MS = 3 * IGNORE_TAPS_MS;

type OrderButtonsAreaProps = PropsWithChildren<{ orderId: string; style?: StyleProp<ViewStyle> }>;

/** Holds an order's buttons. A tap that they ignore falls through to it, and it says why if someone else has just changed the order. */
export function OrderButtonsArea({ orderId, style, children }: OrderButtonsAreaProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const changedAt = useChangedElsewhereAt(orderId);
  const anyChangedAt = useChangedElsewhereAt();
  const place = useContext(PlaceContext);

  // A card also moves into the place of another order that has changed.
  useLayoutEffect(() => {
    changedAt.current = anyChangedAt.current;
  }, [place, changedAt, anyChangedAt]);

  return (
    <View
      onStartShouldSetResponder={() => Date.now() - changedAt.current < EXPLAIN_FOR_MS}
      onResponderRelease={() => toast(t('errors.order_changed'))}
      style={style}
    >
      {children}
    </View>
  );
}
