import { Share } from 'react-native';

export type SharingMethod = 'shareSheet' | 'clipboard';

export async function shareText(text: string): Promise<SharingMethod> {
  await Share.share({ message: text });
  return 'shareSheet';
}
