import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { MapCanvas } from '../../components/map/MapCanvas';
import { Panel } from '../../components/Panel';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useOrderLink } from '../../hooks/orders/useOrderLink';
import { useOrderMarkers } from '../../hooks/orders/useOrderMarkers';
import { useMapboxToken } from '../../hooks/account/useSession';

export function AddressPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const markers = useOrderMarkers(order);
  const { copy, share } = useOrderLink(order);
  const isOffline = useIsOffline();
  const mapboxToken = useMapboxToken();
  const hasPoint = order.lat !== null;
  return (
    <Panel isFlush>
      <ListRow icon="place" title={order.address} detail={hasPoint ? undefined : t('counter.noPoint')} />
      {hasPoint && (
        <MapCanvas
          mapboxToken={mapboxToken}
          accessibilityLabel={t('place.map')}
          markers={markers}
          focus={markers.map(marker => marker.point)}
          isInteractive={false}
          style={styles.map}
        />
      )}
      <View style={styles.links}>
        <ActionButton kind="plain" icon="link" label={t('chat.copyLink')} onPress={copy.run} isDisabled={isOffline} />
        {share && <ActionButton kind="plain" icon="share" label={t('chat.shareLink')} onPress={share.run} isDisabled={isOffline} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  map: { height: 180 },
});
