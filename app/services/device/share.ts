import { Share } from 'react-native';

export const canShare: boolean = true;

export async function share(message: string): Promise<void> {
  await Share.share({ message });
}
