import type { Language } from '@merchant-delivery/domain/languages';
import { registerRootComponent } from 'expo';
import { AppFrame } from './AppFrame';
import { startWords, type Words } from './locales/i18n';
import CustomerOrderScreen from './screens/CustomerOrderScreen';
import { createBaseDevice } from './services/createBaseDevice';
import type { Preview } from './services/customer/preview';

export function showOrderPage(words: Partial<Record<Language, Words>>, token: string, preview?: Preview): void {
  startWords(words);
  registerRootComponent(() => (
    <AppFrame createDevice={createBaseDevice}>
      <CustomerOrderScreen token={token} preview={preview} />
    </AppFrame>
  ));
}
