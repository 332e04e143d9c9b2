import type { Language } from '@merchant-delivery/domain/languages';
import type { TrackedOrder } from '@merchant-delivery/domain/storefront';
import { registerRootComponent } from 'expo';
import { AppFrame } from './AppFrame';
import { startWords, type Words } from './locales/i18n';
import CustomerOrderScreen from './screens/CustomerOrderScreen';
import { createBaseDevice } from './services/createBaseDevice';

export function showOrderPage(words: Partial<Record<Language, Words>>, token: string, earlyOrder?: TrackedOrder): void {
  startWords(words);
  registerRootComponent(() => (
    <AppFrame createDevice={createBaseDevice}>
      <CustomerOrderScreen token={token} earlyOrder={earlyOrder} />
    </AppFrame>
  ));
}
