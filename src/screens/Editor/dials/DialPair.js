import { StyleSheet, View } from 'react-native';
import { Dial } from './Dial';

/** The consonance and independence dials. */
export function DialPair({ model }) {
  const { project, dispatchEdit } = model.editor;
  return (
    <View style={styles.pair}>
      <Dial
        field="consonanceDial"
        label="Consonance"
        description="3rds and 6ths"
        value={project.consonanceDial}
        dispatchEdit={dispatchEdit}
      />
      <Dial
        field="independenceDial"
        label="Independence"
        description="Contrary motion"
        value={project.independenceDial}
        dispatchEdit={dispatchEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    paddingTop: 4,
  },
});
