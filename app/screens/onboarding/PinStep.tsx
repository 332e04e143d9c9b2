import { businessDraftSchema, type BusinessDraft } from '@merchant-delivery/domain/business';
import type { Place } from '@merchant-delivery/domain/places';
import countryToCurrency from 'country-to-currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormField } from '../../components/FormField';
import { MutedText } from '../../components/MutedText';
import { InlineBanner } from '../../components/InlineBanner';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/account/useAccount';
import { useAction } from '../../hooks/forms/useAction';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { PinPicker } from './PinPicker';

const CURRENCIES: Record<string, string> = countryToCurrency;

const siteSchema = businessDraftSchema.pick({ lat: true, lng: true, timezone: true, currency: true });

export type BusinessDetails = Omit<BusinessDraft, keyof typeof siteSchema.shape>;

const siteOf = ({ lat, lng, timezone, country }: Place): Omit<BusinessDraft, keyof BusinessDetails> => ({
  lat,
  lng,
  timezone,
  currency: CURRENCIES[country] ?? '',
});

interface PinStepProps {
  details: BusinessDetails;
  places: [Place, ...Place[]];
  onBack: () => void;
}

export function PinStep({ details, places, onBack }: PinStepProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useAccount();
  const [place, setPlace] = useState(places[0]);
  const form = useSchemaForm(siteSchema, siteOf(place));
  const create = useAction((draft: BusinessDraft) => account.createBusiness(draft), 'inline');
  const submit = form.handleSubmit(site => create.run({ ...details, ...site }));
  const [lat, lng] = form.watch(['lat', 'lng']);

  function choosePlace(index: number): void {
    const chosen = places[index] ?? place;
    setPlace(chosen);
    form.reset(siteOf(chosen));
  }

  return (
    <Page
      footer={
        <>
          {create.error !== null && <InlineBanner tone="danger" text={create.error} />}
          <ActionButton kind="main" label={t('place.confirm')} isLoading={create.isRunning} onPress={submit} />
        </>
      }
    >
      <Panel title={t('place.title')}>
        <InlineBanner text={t('place.townOnly', { town: place.label })} />
        <PinPicker key={places.indexOf(place)} pin={{ lat, lng }} onMove={pin => form.reset({ ...form.getValues(), ...pin })} />
        <FormField
          control={form.control}
          name="currency"
          label={t('place.currency')}
          hint={t('place.timeZone', { zone: place.timezone })}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
      <Panel title={t('place.wrongTown')}>
        {places.length > 1 && (
          <ChoiceChips
            label={t('place.towns')}
            choices={places.map(({ label }, value) => ({ value, label }))}
            selected={places.indexOf(place)}
            onSelect={choosePlace}
          />
        )}
        <ActionButton icon="edit" label={t('place.editAddress')} onPress={onBack} />
        <MutedText variant="bodySmall">{t('place.credit')}</MutedText>
      </Panel>
    </Page>
  );
}
