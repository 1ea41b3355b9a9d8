import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';

/** Hint and Correct it, or Dismiss and Accept while a correction is shown. The parent is a row. */
export function PracticeActions({ model: { practice, setIsPractice } }) {
  const { status, assistance, suggestions } = practice;
  if (status === 'unsolvable') {
    return (
      <Button
        label="Go to Compose"
        variant="tinted"
        onPress={() => setIsPractice(false)}
        style={styles.button}
      />
    );
  }
  if (assistance?.type === 'correction') {
    return (
      <>
        <Button
          label="Dismiss"
          onPress={practice.dismissAssistance}
          style={styles.button}
        />
        <Button
          label="Accept"
          icon={Check}
          variant="filled"
          disabled={suggestions.length === 0}
          onPress={practice.acceptCorrection}
          style={styles.button}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label="Hint"
        icon={Lightbulb}
        disabled={status === 'valid'}
        onPress={() => practice.requestHint()}
        style={styles.button}
      />
      <Button
        label="Correct it"
        icon={Wrench}
        variant="tinted"
        disabled={status === 'valid' || !practice.pitches.some(Boolean)}
        onPress={practice.requestCorrection}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 6 },
});
