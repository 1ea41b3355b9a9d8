import BookOpen from 'lucide-react-native/icons/book-open';
import Gauge from 'lucide-react-native/icons/gauge';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { FailureReason } from './FailureReason';
import { OptionStepper } from './OptionStepper';
import { SolverStatus } from './SolverStatus';

/** The solver's result in one row, with the buttons that open the phone layout's sheets. */
export function OptionBar({ model }) {
  const { editor, setPanel } = model;
  return (
    <View style={styles.bar}>
      <OptionBarStatus model={model} />
      <IconButton
        label="Dials"
        icon={Gauge}
        onPress={() => setPanel('dials')}
      />
      {editor.displayStatus === 'noSolution' ? (
        <IconButton
          label="Fixes"
          icon={Wrench}
          variant="filled"
          onPress={() => setPanel('fixes')}
        />
      ) : (
        <IconButton
          label="Explain"
          icon={BookOpen}
          variant="tinted"
          disabled={editor.displayStatus !== 'solved'}
          onPress={() => setPanel('explain')}
        />
      )}
    </View>
  );
}

function OptionBarStatus({ model: { editor, setPanel } }) {
  switch (editor.displayStatus) {
    case 'solved':
      return (
        <OptionStepper
          editor={editor}
          onBrowse={() => setPanel('browse')}
          style={styles.status}
        />
      );
    case 'solving':
    case 'failed':
      return (
        <View style={styles.status}>
          <SolverStatus editor={editor} />
        </View>
      );
    default:
      return (
        <View style={styles.status}>
          <FailureReason editor={editor} isCompact />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  status: { flex: 1 },
});
