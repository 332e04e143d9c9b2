import { deviceStorage } from './deviceStorage';
import type { TokenVault } from './TokenVault';

export const keychain: TokenVault = {
  read: () => deviceStorage.read<string>('token'),
  write: token => deviceStorage.write('token', token),
  clear: () => deviceStorage.remove('token'),
  onChange: listener => window.addEventListener('storage', ({ key }) => (key?.endsWith('/token') ?? true) && listener()),
};
