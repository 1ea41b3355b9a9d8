import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';

/** The Import and New buttons. */
export function StartButtons({ onImport, onNew }) {
  return (
    <View style={styles.buttons}>
      <Button
        label="Import"
        icon={FileInput}
        variant="outlined"
        onPress={onImport}
      />
      <Button label="New" icon={Plus} variant="filled" onPress={onNew} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
});
