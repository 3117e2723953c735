import { Share } from 'react-native';

/** Opens the system's share sheet. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}

/** Android reads only the message, so the link goes there. */
export const shareLink = (text: string, url: string) => shareText(`${text}\n${url}`);
