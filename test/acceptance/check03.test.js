import { screen } from '@testing-library/react-native';
import { openMelody, pressNamed, readColumns } from '../support/editorScreen';

const CONSECUTIVE_PERFECT_PATTERN =
  /perfect \w+,perfect|(unison|octave),(unison|octave)/;

test('check 3: no option has consecutive 5ths or octaves', async () => {
  await openMelody();
  await pressNamed('Explain');

  for (let rank = 1; rank <= 50; rank++) {
    expect(screen.getByText(`Option ${rank} of 50`)).toBeVisible();
    expect(screen.getByText('No parallel 5ths or octaves')).toBeVisible();
    expect(
      readColumns()
        .map(column => column.interval)
        .join(),
    ).not.toMatch(CONSECUTIVE_PERFECT_PATTERN);
    await pressNamed('Next option');
  }
});
