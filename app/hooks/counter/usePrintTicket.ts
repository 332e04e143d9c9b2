import type { Order } from '@merchant-delivery/domain/orders';
import { kitchenTicket } from '../../services/print/kitchenTicket';
import { printPage } from '../../services/print/printPage';
import { useFormats } from '../display/useFormats';
import { useAction, type Action } from '../forms/useAction';
import { useBusiness } from '../shop/useBusiness';

export function usePrintTicket(order: Order): Action<[]> {
  const formats = useFormats();
  const business = useBusiness();
  return useAction(() => printPage(kitchenTicket(order, business, formats)));
}
