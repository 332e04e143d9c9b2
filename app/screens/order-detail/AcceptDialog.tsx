import { acceptanceSchema, type Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormField } from '../../components/FormField';
import { PromptDialog } from '../../components/PromptDialog';
import { useAnswer } from '../../hooks/useAnswer';
import { useIsOffline } from '../../hooks/useConnection';
import { useOrderMoves } from '../../hooks/useOrder';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const USUAL_PREP_MINUTES = [10, 15, 20, 30, 45, 60];

export function AcceptDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(acceptanceSchema, { prep_minutes: 15 });
  const accept = useAnswer(useOrderMoves(order.id).transition, onClose);
  const isOffline = useIsOffline();
  const submit = form.handleSubmit(acceptance => accept.run({ to: 'accepted', ...acceptance }));

  return (
    <PromptDialog
      title={t('orders.acceptQuestion')}
      failure={isOffline ? t('common.unreachable') : accept.failure}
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
