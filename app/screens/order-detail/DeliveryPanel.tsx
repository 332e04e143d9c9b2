import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import { markDeliveredError } from '@merchant-delivery/domain/delivery-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useIsOffline } from '../../hooks/device/useConnection';
import type { DeliveryQuestion } from '../../hooks/delivery/useDispatch';

/** What the shop can do when a delivery does not go to plan. */
export function DeliveryPanel({ order, onAsk }: { order: Order; onAsk: (question: DeliveryQuestion) => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const ruleError = markDeliveredError(order, order.assignment);
  const asking = (question: DeliveryQuestion) => ({ isDisabled: isOffline, onPress: () => onAsk(question) });

  return (
    <Panel isFlush title={t('delivery.stepIn')}>
      {isOpenAssignment(order.assignment) && (
        <>
          <ListRow icon="swap-horiz" title={t('delivery.reassign')} {...asking('assign')} />
          <ListRow icon="undo" title={t('delivery.release')} {...asking('release')} />
        </>
      )}
      {(isOpenAssignment(order.assignment) || !ruleError) && (
        <ListRow
          icon="task-alt"
          title={t('delivery.markDelivered')}
          detail={ruleError ? t(`errors.${ruleError}`) : t('delivery.markDeliveredHint')}
          {...(!ruleError && asking('confirm'))}
        />
      )}
      <ListRow icon="block" title={t('delivery.close')} {...asking('close')} />
    </Panel>
  );
}
