import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ConfiguratorRoute } from '@/app/screens/configurator';
import { currentShopper } from '@/stores/shopper';
import { renderScreen } from './render';

export const open = (params) => renderScreen('Configurator', ConfiguratorRoute, params);
export const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));
export const choose = (name) => press(new RegExp(`^${name}`), 'radio');
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
export const expectPrice = (text) => expect(screen.getByTestId('live-price')).toHaveTextContent(`${text} ₽`);
export const expectChosen = (name) => expect(screen.getByRole('radio', { name })).toBeChecked();
export const orderedDoors = () => currentShopper().basket.map(({ item }) => item.door.choice);

/** The file names of the layers in the picture. */
export const drawn = () =>
  within(screen.getByTestId('door-preview'))
    .UNSAFE_getAllByProps({ fit: 'fill' })
    .flatMap((image) => image.props.uri?.split('/').pop() ?? []);
