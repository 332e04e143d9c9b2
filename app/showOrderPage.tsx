import type { Language } from '@merchant-delivery/domain/languages';
import { registerRootComponent } from 'expo';
import { AppFrame } from './AppFrame';
import { startWords, type Words } from './locales/i18n';
import CustomerOrderScreen from './screens/CustomerOrderScreen';
import { orderLinkToken } from './utils/host';

export function showOrderPage(words: Partial<Record<Language, Words>>): void {
  startWords(words);
  registerRootComponent(() => (
    <AppFrame>
      <CustomerOrderScreen token={orderLinkToken ?? ''} />
    </AppFrame>
  ));
}
