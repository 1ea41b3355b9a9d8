import { dependencies } from '../../package.json';
import licenses from '../../src/constants/licenses.json';

test('every dependency is credited (node scripts/generateLicenses.js)', () => {
  const creditedNames = licenses.libraries.map(({ name }) => name);
  const missingNames = Object.keys(dependencies).filter(
    name => !creditedNames.includes(name),
  );
  expect(missingNames).toEqual([]);
});
