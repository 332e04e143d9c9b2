import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { usePrintTicket } from '../../hooks/counter/usePrintTicket';

export function PrintTicketButton({ order, style }: { order: Order } & Pick<ActionButtonProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  return <ActionButton icon="print" label={t('board.printTicket')} onPress={usePrintTicket(order).run} style={style} />;
}
