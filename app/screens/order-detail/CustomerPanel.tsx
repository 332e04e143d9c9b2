import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlyphButton } from '../../components/GlyphButton';
import { ListRow } from '../../components/ListRow';
import { MapCanvas } from '../../components/map/MapCanvas';
import { Panel } from '../../components/Panel';
import { useOrderMarkers } from '../../hooks/useOrderMarkers';
import { useMapboxToken } from '../../hooks/useSession';
import { dial } from '../../utils/links';

export function CustomerPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const markers = useOrderMarkers(order);
  const phone = order.customer_phone;
  return (
    <Panel isFlush title={t('orders.customer')}>
      <ListRow
        icon="person"
        title={order.customer_name}
        detail={phone ?? undefined}
        trailing={phone !== null && <GlyphButton icon="call" label={t('orders.callCustomer')} onPress={() => dial(phone)} />}
      />
      <ListRow icon="place" title={order.address} />
      <MapCanvas
        mapboxToken={useMapboxToken()}
        accessibilityLabel={t('place.map')}
        markers={markers}
        focus={markers.map(marker => marker.point)}
        isInteractive={false}
        style={styles.map}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
});
