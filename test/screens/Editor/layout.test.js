import { screen } from '@testing-library/react-native';
import { getTurnedValue } from '../../../src/screens/Editor/dials/dialGeometry';
import { getEditorLayout } from '../../../src/screens/Editor/layout/getEditorLayout';
import { fireAndSettle, openNewProject } from '../../support/editorScreen';

test.each([
  [1194, 834, 1, 'sidePanel', 'firstRow'],
  [1024, 600, 1, 'sidePanel', 'firstRow'],
  [1024, 600, 1.3, 'sidePanel', 'sheet'],
  [834, 1194, 1, 'cardRow', 'secondRow'],
  [600, 960, 1, 'cardRow', 'sheet'],
  [390, 844, 1, 'bottomBar', 'sheet'],
  [844, 390, 1, 'sideBar', 'sheet'],
])(
  '%i×%i at text scale %d uses %s with key controls in %s',
  (width, height, fontScale, arrangement, keyControlsLocation) => {
    expect(getEditorLayout({ width, height, fontScale })).toMatchObject({
      arrangement,
      keyControlsLocation,
    });
  },
);

test('the keyboard takes the room of the transport, not of the notation', async () => {
  await openNewProject({}, { width: 390, height: 844 });

  await fireAndSettle(screen.getByTestId('editor'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 508 } },
  });

  expect(screen.queryByLabelText('Play')).toBeNull();
  expect(screen.getByTestId('notation')).toBeVisible();
});

test('a dial at its maximum does not wrap when the finger crosses the gap', () => {
  expect(getTurnedValue(100, { x: 40, y: 100 })).toBe(100);
});
