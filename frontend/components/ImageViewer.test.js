import { act, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderWithProviders } from '../tests/renderWithProviders';
import ImageViewer from './ImageViewer';

const SOURCE = { uri: 'http://api.test/image', alt: 'Lens' };

describe('ImageViewer', () => {
  it('renders nothing without a source', () => {
    renderWithProviders(<ImageViewer source={null} onClose={jest.fn()} />);

    expect(screen.queryByRole('button', { name: 'Close image' })).toBeNull();
  });

  it('closes from its button', async () => {
    const onClose = jest.fn();
    renderWithProviders(<ImageViewer source={SOURCE} onClose={onClose} />);

    await userEvent.press(screen.getByRole('button', { name: 'Close image' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('offers a retry when the image fails to load', async () => {
    renderWithProviders(<ImageViewer source={SOURCE} onClose={jest.fn()} />);
    act(() => screen.UNSAFE_getByType(Image).props.onError());

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByLabelText('Lens')).toBeOnTheScreen();
  });
});
