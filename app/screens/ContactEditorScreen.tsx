import { businessDraftSchema, type Business, type BusinessChange } from '@merchant-delivery/domain/business';
import type { Point } from '@merchant-delivery/domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../components/FormField';
import { MutedText } from '../components/MutedText';
import { Panel } from '../components/Panel';
import { useBusinessProfile } from '../hooks/shop/useBusiness';
import { useEditor } from '../hooks/forms/useEditor';
import { failedWith, TranslatedError } from '../utils/errors';
import { ContactFields } from './onboarding/ContactFields';
import { CurrencyField } from './onboarding/CurrencyField';
import { PinPicker } from './onboarding/PinPicker';
import { EditorPage } from './shared/EditorPage';
import { Loaded } from './shared/Loaded';

const contactSchema = businessDraftSchema.omit({ id: true, display_name: true });

function ContactForm({ business, change }: { business: Business; change: (change: BusinessChange) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor(contactSchema, business, (_fields, changed) =>
    change(changed).catch((error: unknown) => {
      // Only the server knows the time zones.
      throw failedWith(error, 'invalid') && error.fields.timezone ? new TranslatedError(t('fieldErrors.not_time_zone')) : error;
    })
  );
  const { control, watch, setValue } = editor.form;
  const [lat, lng] = watch(['lat', 'lng']);

  function movePin(pin: Point): void {
    setValue('lat', pin.lat, { shouldDirty: true });
    setValue('lng', pin.lng, { shouldDirty: true });
  }

  return (
    <EditorPage editor={editor}>
      <Panel>
        <ContactFields control={control} />
      </Panel>
      <Panel title={t('place.title')}>
        <MutedText>{t('profile.pinHint')}</MutedText>
        <PinPicker pin={{ lat, lng }} onMove={movePin} />
      </Panel>
      <Panel>
        <FormField
          control={control}
          name="timezone"
          label={t('profile.timeZone')}
          hint={t('profile.timeZoneHint')}
          autoCorrect={false}
          autoCapitalize="none"
        />
        <CurrencyField control={control} name="currency" hint={t('profile.currencyHint')} />
      </Panel>
    </EditorPage>
  );
}

export default function ContactEditorScreen(): ReactElement {
  const profile = useBusinessProfile();
  return <Loaded data={profile}>{business => <ContactForm business={business} change={profile.change} />}</Loaded>;
}
