import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('check 1: a fresh install shows "No melodies yet" with New and Import', async () => {
  await renderApp();

  expect(await screen.findByText('No melodies yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});
