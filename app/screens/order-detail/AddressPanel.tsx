import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { MapCanvas } from '../../components/map/MapCanvas';
import { Panel } from '../../components/Panel';
import { useOrderMarkers } from '../../hooks/orders/useOrderMarkers';
import { useMapboxToken } from '../../hooks/account/useSession';
import { OrderLinkButtons } from './OrderLinkButtons';

export function AddressPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const markers = useOrderMarkers(order);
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
      <OrderLinkButtons order={order} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
});
