import { cornersOf, type Zone } from '@merchant-delivery/domain/zones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { EmptyNote } from '../components/EmptyNote';
import { ListRow } from '../components/ListRow';
import { MutedText } from '../components/MutedText';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { useIsOwner, useMoney } from '../hooks/shop/useBusiness';
import { useZones } from '../hooks/shop/useZones';
import type { ScreenProps } from '../navigation/types';
import { Loaded } from './shared/Loaded';
import { ZoneMap } from './zones/ZoneMap';

export default function ZonesScreen({ navigation }: ScreenProps<'Zones'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const zones = useZones();
  const isOwner = useIsOwner();

  function listOf(all: Zone[]): ReactElement {
    if (all.length === 0) return <EmptyNote icon="map" title={t('zones.empty')} hint={t('zones.emptyHint')} />;
    const areas = all.map(({ id, polygon }) => ({ id, corners: cornersOf(polygon) }));
    return (
      <>
        <ZoneMap areas={areas} focus={areas.flatMap(area => area.corners)} isInteractive={false} />
        <Panel isFlush>
          {all.map(({ id, name, fee, min_order }) => (
            <ListRow
              key={id}
              title={name}
              detail={t('zones.terms', { fee: money(fee), minimum: money(min_order) })}
              onPress={isOwner ? () => navigation.navigate('ZoneEditor', { zoneId: id }) : undefined}
            />
          ))}
        </Panel>
        {all.length > 1 && <MutedText>{t('zones.overlap')}</MutedText>}
      </>
    );
  }

  return (
    <Page
      footer={isOwner && <ActionButton kind="main" icon="add" label={t('zones.add')} onPress={() => navigation.navigate('ZoneEditor')} />}
    >
      <Loaded data={zones}>{listOf}</Loaded>
    </Page>
  );
}
