import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import Gallery from '@/components/gallery/gallery';
import { KitRoot } from '@/components/ui/kit-root';
import { useAppearance } from '@/stores/appearance';
import { palettes } from '@/theme/palette';

const start = () => render(<Gallery />, { wrapper: KitRoot });

test('text on an ink card is pale on a light page, and a choice of Dark outlives a restart', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  start();
  expect(await screen.findByText('Gallery')).toHaveStyle({ color: palettes.light.ink });
  expect(screen.getByText('Sunrise run')).toHaveStyle({ color: palettes.dark.ink });
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Dark' })));

  screen.unmount();
  useAppearance.setState(null);
  start();
  expect(await screen.findByText('Gallery')).toHaveStyle({ color: palettes.dark.ink });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
