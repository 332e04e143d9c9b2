import { acceptanceSchema, type Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormField } from '../../components/FormField';
import { PromptDialog } from '../../components/PromptDialog';
import { useDialogAction } from '../../hooks/forms/useDialogAction';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useOrderMoves } from '../../hooks/orders/useOrder';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';

const USUAL_PREP_MINUTES = [10, 15, 20, 30, 45, 60];

export function AcceptDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(acceptanceSchema, { prep_minutes: 15 });
  const accept = useDialogAction(useOrderMoves(order.id).transition, onClose);
  const isOffline = useIsOffline();
  const submit = form.handleSubmit(acceptance => accept.run({ to: 'accepted', ...acceptance }));

  return (
    <PromptDialog
      title={t('orders.acceptQuestion')}
      error={isOffline ? t('common.unreachable') : accept.error}
      onCancel={onClose}
      confirm={{ label: t('orders.acceptOrder'), isLoading: accept.isRunning, isDisabled: isOffline, onPress: submit }}
    >
      <ChoiceChips
        label={t('orders.usualPrepTimes')}
        choices={USUAL_PREP_MINUTES.map(minutes => ({ value: minutes, label: t('time.minutes', { minutes }) }))}
        selected={Number(form.watch('prep_minutes'))}
        onSelect={minutes => form.setValue('prep_minutes', minutes, { shouldValidate: true })}
      />
      <FormField
        control={form.control}
        name="prep_minutes"
        label={t('orders.prepMinutes')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
    </PromptDialog>
  );
}
