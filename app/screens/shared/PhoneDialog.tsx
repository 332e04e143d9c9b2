import { ownMembershipChangeSchema } from '@merchant-delivery/domain/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldDialog, type FieldQuestion } from './FieldDialog';

/** A blank field removes the number. */
export function PhoneDialog({ phone, ...question }: FieldQuestion<string | null> & { phone: string | null }): ReactElement {
  const { t } = useTranslation();
  const input = { label: t('roster.phoneField'), hint: t('roster.phoneHint'), inputMode: 'tel' } as const;
  return <FieldDialog {...question} rule={ownMembershipChangeSchema.shape.phone} typed={phone ?? ''} input={input} />;
}
