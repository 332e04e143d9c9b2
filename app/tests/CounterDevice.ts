import { UnseenJobAlerts } from '../services/delivery/UnseenJobAlerts';
import { NewOrderAlarm } from '../services/orders/NewOrderAlarm';
import { OrderBoardService } from '../services/orders/OrderBoardService';
import { OrderService } from '../services/orders/OrderService';
import { ReleaseAlerts } from '../services/orders/ReleaseAlerts';
import { TestDevice } from './TestDevice';

/** The shop's order services. */
export class CounterDevice extends TestDevice {
  createServices(parts) {
    this.orders = new OrderService(parts);
    this.store = this.orders.store;
    return [
      this.orders,
      new OrderBoardService(parts, this.orders),
      new NewOrderAlarm(parts, this.orders),
      new ReleaseAlerts(parts.alerts, this.orders),
      new UnseenJobAlerts(parts, this.orders),
    ];
  }
}
