import { screen } from '@testing-library/react-native';
import { buildNamedMidi } from '../support/buildMidi';
import { FUX_MELODY } from '../support/buildProject';
import { confirmImport, renderImport } from '../support/importActions';
import { pressControl } from '../support/projectsScreen';

test('check 9: the review lists both parts, and Confirm opens the Editor with the chosen one', async () => {
  await renderImport(
    buildNamedMidi({ Soprano: FUX_MELODY, Bass: 'D3 A2 E3 D3' }),
  );

  await pressControl('radio', /Soprano/);

  expect(screen.getByRole('radio', { name: /Soprano/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Bass/ })).not.toBeChecked();
  expect(await confirmImport()).toBe(FUX_MELODY);
});
