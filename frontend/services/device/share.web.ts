import { setStringAsync } from 'expo-clipboard';

export async function shareLink(_text: string, url: string): Promise<'offered' | 'copied'> {
  if (!(await setStringAsync(url))) throw new Error('The browser refused to copy.');
  return 'copied';
}
