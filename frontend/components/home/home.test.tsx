import { smallCatalog } from '@doors/domain/testing/shop';
import { screen } from '@testing-library/react-native';
import { HomeRoute } from '@/app/screens/home';
import { renderScreen } from '@/testing/render';
import { resetState } from '@/testing/state';

test('a social network shows its logo, or else its name', async () => {
  const socialLinks = ['ВКонтакте', 'Дзен'].map((network, id) => ({ id, network, url: 'https://example.com' }));
  resetState({ ...smallCatalog(), socialLinks });
  await renderScreen('Home', HomeRoute);
  expect(screen.getByRole('link', { name: 'ВКонтакте' })).not.toHaveTextContent(/ВКонтакте/);
  expect(screen.getByRole('link', { name: 'Дзен' })).toHaveTextContent('Дзен');
});
