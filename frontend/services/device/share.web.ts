import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!(await setStringAsync(text))) throw new Error('The browser refused to copy.');
  return 'copied';
}

export const shareLink = (_text: string, url: string) => shareText(url);
