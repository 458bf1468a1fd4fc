import { Share } from 'react-native';

/** Hands text to the phone's share sheet, where the user picks the app and confirms. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  await Share.share({ message: text });
  return 'offered';
}
