import type { businessContactSchema } from '@merchant-delivery/domain/business';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormField } from '../../components/FormField';

type Contact = z.input<typeof businessContactSchema>;

/** A business's contact details, inside any form that has them. */
export function ContactFields<Values extends Contact, Output>(props: { control: Control<Values, unknown, Output> }): ReactElement {
  const { t } = useTranslation();
  // A `Control` is invariant in its values, though these fields are in every `Values`.
  const control = props.control as unknown as Control<Contact>;
  return (
    <>
      <FormField control={control} name="name" label={t('contact.name')} />
      <FormField control={control} name="category" label={t('contact.category')} hint={t('contact.categoryHint')} />
      <FormField control={control} name="phone" label={t('contact.phone')} inputMode="tel" autoComplete="tel" />
      <FormField control={control} name="email" label={t('contact.email')} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <FormField
        control={control}
        name="address"
        label={t('contact.address')}
        hint={t('contact.addressHint')}
        autoComplete="street-address"
      />
    </>
  );
}
