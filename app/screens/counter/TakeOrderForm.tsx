import { centsOf, type Amount } from '@merchant-delivery/domain/money';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { FormField } from '../../components/FormField';
import { InlineBanner } from '../../components/InlineBanner';
import { OrderSums } from '../../components/OrderLines';
import { Panel } from '../../components/Panel';
import { SwitchRow } from '../../components/Switches';
import { useHasOrderDraft } from '../../hooks/counter/useOrderDraft';
import { useTakeOrder } from '../../hooks/counter/useTakeOrder';
import { useBusiness, useMoney } from '../../hooks/shop/useBusiness';
import { useOpenNow } from '../../hooks/shop/useOpenNow';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { PrepMinutesField } from '../shared/PrepMinutesField';
import { BasketPanel } from './BasketPanel';
import { CustomerPanel, OTHERS_DETAILS } from './CustomerPanel';
import { OrderFormFoot } from './OrderFormFoot';
import { OrderFormLayout } from './OrderFormLayout';
import { PaymentField } from './PaymentField';
import { PlacedOrderPage } from './PlacedOrderPage';
import { PlacePanel } from './PlacePanel';

export function TakeOrderForm({ onStartAgain }: { onStartAgain: () => void }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const currency = useBusiness()?.currency;
  const { form, price, isReturning, placing, placed, discard } = useTakeOrder();
  const isClosed = useOpenNow() === false;
  const hasDraft = useHasOrderDraft();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { control } = form;
  const { quote } = price;

  if (placed) return <PlacedOrderPage {...placed} onTakeAnother={onStartAgain} />;

  function startAgain(): void {
    discard();
    onStartAgain();
  }

  /** The payment and the time have defaults and may be out of sight, so they are repeated above the button. */
  function summaryOf(total: Amount): string {
    const [payment, minutes] = form.watch(['payment', 'prep_minutes']);
    const paymentName = payment ? t(`payment.kinds.${payment}`) : null;
    return [`${t('orders.total')} ${money(total)}`, paymentName, minutes && t('time.minutes', { minutes })].filter(Boolean).join(' · ');
  }

  const footer = (
    <OrderFormFoot
      label={t('counter.placeOrder')}
      price={price}
      error={placing.error}
      isSaving={placing.isRunning}
      onSubmit={form.handleSubmit(request => placing.run(request))}
    >
      {quote?.min_order !== undefined && centsOf(quote.subtotal) < centsOf(quote.min_order) && (
        <InlineBanner tone="warning" text={t('counter.belowMinimum', { minimum: money(quote.min_order) })} />
      )}
      {quote && (
        <Text variant="titleMedium" role="status">
          {summaryOf(quote.total)}
        </Text>
      )}
    </OrderFormFoot>
  );

  return (
    <FormProvider {...form}>
      {isClosed && <InlineBanner isFullWidth tone="warning" icon="schedule" text={t('errors.business_closed')} />}
      <OrderFormLayout footer={footer}>
        <BasketPanel />
        <CustomerPanel>
          {isReturning && <InlineBanner tone="success" icon="history" text={t('counter.returning')} />}
          <FormField control={control} name="customer_name" label={t('counter.name')} autoCapitalize="words" {...OTHERS_DETAILS} />
        </CustomerPanel>
        <PlacePanel />
        <Panel title={t('orders.acceptQuestion')}>
          <PrepMinutesField control={control} name="prep_minutes" />
        </Panel>
        <Panel title={t('payment.label')}>
          <PaymentField />
          <FormField control={control} name="promotion_code" label={t('counter.code')} autoCapitalize="characters" {...OTHERS_DETAILS} />
          {quote && <OrderSums quote={quote} currency={currency} />}
        </Panel>
        <Panel isFlush>
          <SwitchRow
            title={t('counter.askPin')}
            detail={t('counter.askPinHint')}
            isOn={form.watch('require_pin')}
            onChange={isOn => form.setValue('require_pin', isOn)}
          />
        </Panel>
        {hasDraft && (
          <ActionButton
            isDestructive
            icon="delete"
            label={t('counter.discard')}
            isDisabled={placing.isRunning}
            onPress={() => setIsDiscarding(true)}
          />
        )}
        {isDiscarding && (
          <ConfirmDialog
            title={t('counter.discard')}
            text={t('counter.discardHint')}
            confirm={{ label: t('common.discard') }}
            onConfirm={startAgain}
            onClose={() => setIsDiscarding(false)}
          />
        )}
      </OrderFormLayout>
    </FormProvider>
  );
}
