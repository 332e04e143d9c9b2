import type { Order } from '@merchant-delivery/domain/orders';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOrderThreads } from '../../hooks/chat/useOrderThreads';
import { ChatButton } from './ChatButton';
import { OpenThreadContext } from './openThread';

/** A rider has one thread for an order: their own with the shop. */
export function RiderChatButton({ order, style }: { order: Order; style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { threads, open } = useOrderThreads(order);
  if (useContext(OpenThreadContext) !== null) return null;
  return (
    <ChatButton
      label={t('chat.withShop')}
      unread={threads[0]?.unread}
      onPress={() => open(order.assignment?.rider_id ?? null)}
      style={style}
    />
  );
}
