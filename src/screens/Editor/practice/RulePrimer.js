import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';

function listBasicRules(position) {
  return [
    [
      'Open on a perfect interval',
      position === 'above' ? 'A unison, 5th or octave.' : 'A unison or octave.',
    ],
    [
      'Keep every interval consonant',
      'Mostly 3rds and 6ths, with some 5ths and octaves.',
    ],
    ['Keep the voices independent', 'Never two 5ths or two octaves in a row.'],
    ['Make it easy to sing', 'Mostly steps, all within a 10th.'],
    ['Close with a cadence', 'Step to a unison or octave, against the melody.'],
  ];
}

/** The basic rules, shown while the student's line has no findings. */
export function RulePrimer({ position }) {
  return listBasicRules(position).map(([title, description], index) => (
    <ListRow
      key={title}
      title={title}
      description={description}
      hasDivider={index > 0}
      style={styles.row}
    />
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 7 },
});
