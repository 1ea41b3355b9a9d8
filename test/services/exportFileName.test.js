import fc from 'fast-check';
import { createExportFileName } from '../../src/services/exportFileName';

test.each([
  ['Fux in D', 'Fux in D.mid'],
  ['Tom & Jerry <2>', 'Tom & Jerry 2.mid'],
  ['a/b#c', 'a b c.mid'],
  ['007', '007.mid'],
  ['小星星', '小星星.mid'],
  ['Étude 🎵', 'Étude 🎵.mid'],
  ['100% done?', '100 done.mid'],
  ['../../settings', 'settings.mid'],
  ['Op. 1...', 'Op. 1.mid'],
  ['Aux', 'Aux_.mid'],
  ['Con brio', 'Con brio.mid'],
  ['a\u202Eb', 'a b.mid'],
  ['a\uD83Cb', 'a b.mid'],
  ['???', 'Untitled melody.mid'],
])('the title %j gives %j', (title, expectedName) => {
  expect(createExportFileName(title, '.mid')).toBe(expectedName);
});

test('the longest title is cut between characters to fit 255 bytes', () => {
  const fileName = createExportFileName('🎵'.repeat(60), ' worksheet.musicxml');
  expect(fileName).toMatch(/^🎵+ worksheet\.musicxml$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('any title gives one visible path segment without URI syntax', () => {
  const titleArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(titleArbitrary, title => {
      expect(createExportFileName(title, '.mid')).toMatch(
        /^(?![. ])[^/\\#?%\p{Cc}]+\.mid$/u,
      );
    }),
  );
});
