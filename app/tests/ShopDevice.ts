import { BusinessService } from '../services/business/BusinessService';
import { MidnightService } from '../services/business/MidnightService';
import { createShopServices } from '../services/shop/createShopServices';
import { TestDevice } from './TestDevice';

/** An owner's services for the profile, catalog, team and reports. */
export class ShopDevice extends TestDevice {
  createServices(parts) {
    const session = { recheck: async () => {} };
    this.business = new BusinessService(parts, session);
    this.shop = createShopServices(parts, { role: 'owner' }, session, {});
    this.store = this.business.profile.store;
    return [this.business, new MidnightService(parts, this.business.profile), ...this.shop.running];
  }
}
