import { Share } from 'react-native';

/** Opens the system's share sheet. Android reads only `message`, so the link goes there. */
export async function shareLink(text: string, url: string): Promise<'offered' | 'copied'> {
  await Share.share({ message: `${text}\n${url}` });
  return 'offered';
}
