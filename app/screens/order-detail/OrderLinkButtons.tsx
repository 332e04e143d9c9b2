import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useOrderLink } from '../../hooks/orders/useOrderLink';

export function OrderLinkButtons({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { copy, share } = useOrderLink(order);
  const isOffline = useIsOffline();
  return (
    <View style={styles.links}>
      <ActionButton kind="plain" icon="link" label={t('chat.copyLink')} onPress={copy.run} isDisabled={isOffline} />
      {share && <ActionButton kind="plain" icon="share" label={t('chat.shareLink')} onPress={share.run} isDisabled={isOffline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
