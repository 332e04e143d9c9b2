import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { TokenVault } from './TokenVault';

const service = 'merchant-delivery';

export const keychain: TokenVault = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(token) {
    // A rider's locked phone still needs the token to report its position.
    await setGenericPassword('session', token, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
