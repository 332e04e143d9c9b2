import type { Place } from '@merchant-delivery/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { MutedText } from '../../components/MutedText';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';

interface TownStepProps {
  places: Place[];
  onChoose: (place: Place) => void;
  onBack: () => void;
}

/** Asked when the address fits several towns. A wrong one would bring a wrong time zone and currency with it. */
export function TownStep({ places, onChoose, onBack }: TownStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page footer={<ActionButton icon="edit" label={t('place.editAddress')} onPress={onBack} />}>
      <Panel isFlush title={t('place.whichTown')}>
        {places.map(place => (
          <ListRow key={place.label} icon="place" title={place.label} onPress={() => onChoose(place)} />
        ))}
      </Panel>
      <MutedText variant="bodySmall">{t('place.credit')}</MutedText>
    </Page>
  );
}
