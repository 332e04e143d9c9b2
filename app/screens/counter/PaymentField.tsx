import { PAYMENTS } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import type { OrderFields } from '../../services/counter/orderDraft';

export function PaymentField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<OrderFields, 'payment'>({ name: 'payment' });
  const choices = [...PAYMENTS, null].map(value => ({ value, label: t(`payment.kinds.${value ?? 'none'}`) }));
  return <ChoiceChips label={t('payment.label')} choices={choices} selected={field.value} onSelect={field.onChange} />;
}
