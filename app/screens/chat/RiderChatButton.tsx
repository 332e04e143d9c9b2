import type { Order } from '@merchant-delivery/domain/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionButton } from '../../components/ActionButton';

export function RiderChatButton({ style }: { order: Order; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return <ActionButton icon="chat" label={t('chat.withShop')} onPress={() => navigate('Tabs', { screen: 'Chats' })} style={style} />;
}
