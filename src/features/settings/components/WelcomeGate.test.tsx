import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';

it('states the privacy and trial terms on first launch', async () => {
  await renderApp({ showsWelcome: true });
  expect(screen.getByText('No data collected')).toBeOnTheScreen();
  expect(screen.getByText('Free for 30 days, up to 5 trip sheets')).toBeOnTheScreen();
});

it('is not shown again after Get started', async () => {
  const app = await renderApp({ showsWelcome: true });
  await pressButton('Get started');
  await app.restart();
  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});
