import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { pressControl } from '../../support/projectsScreen';
import { renderApp } from '../../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressControl('tab', 'Settings');
  await pressControl('button', 'About and licences');
});

test('shows the version', () => {
  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

test.each([
  ['Inter', /SIL Open Font License/],
  ['Bravura', /Steinberg.*Reserved Font Name/],
  ['FluidR3', /Copyright .* Frank Wen/],
  ['valibot', /Permission is hereby granted/],
])('the credit for %s expands to its license', async (name, licensePattern) => {
  await pressControl('button', name);
  expect(screen.getByText(licensePattern)).toBeVisible();
});

test('Back returns to Settings', async () => {
  await pressControl('button', 'Back');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
