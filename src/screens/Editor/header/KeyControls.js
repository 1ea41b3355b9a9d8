import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { ThemedText } from '../../../components/common/ThemedText';
import { ToggleSwitch } from '../../../components/common/ToggleSwitch';
import { ModePicker } from '../../../components/controls/ModePicker';
import { PositionControl } from '../../../components/controls/PositionControl';
import { TempoStepper } from '../../../components/controls/TempoStepper';
import { TonicPicker } from '../../../components/controls/TonicPicker';
import { showToast } from '../../../context/toast';
import { describeFicta } from '../../../explain/describeFicta';
import { MODES } from '../../../music/modes';

/** The tonic, mode, side, ficta and tempo controls: one row for the header, or labelled rows if `isList`. */
export function KeyControls({
  editor: { project, dispatchEdit },
  isList = false,
}) {
  const { tonic, mode, position, musicaFicta, tempoBpm } = project;
  return (
    <MemoizedKeyControls
      {...{
        tonic,
        mode,
        position,
        musicaFicta,
        tempoBpm,
        isList,
        dispatchEdit,
      }}
    />
  );
}

const MemoizedKeyControls = memo(function MemoizedKeyControls({
  tonic,
  mode,
  position,
  musicaFicta,
  tempoBpm,
  isList,
  dispatchEdit,
}) {
  const changeKey = fields => dispatchEdit({ type: 'changeKey', fields });
  const setFields = (fields, groupId) =>
    dispatchEdit({ type: 'setFields', fields, groupId });

  function setFicta(value) {
    setFields({ musicaFicta: value });
    if (!MODES[mode].hasFicta && !isList) {
      showToast({
        tone: 'accent',
        title: 'Musica ficta changes nothing here',
        message: describeFicta({ tonic, mode }),
      });
    }
  }

  const keyPickers = (
    <View style={styles.row}>
      <TonicPicker
        mode={mode}
        value={tonic}
        onChange={value => changeKey({ tonic: value })}
      />
      <ModePicker value={mode} onChange={value => changeKey({ mode: value })} />
    </View>
  );
  const positionControl = (
    <PositionControl
      value={position}
      onChange={value => setFields({ position: value })}
    />
  );
  const fictaToggle = (
    <ToggleSwitch
      label="Musica ficta"
      value={musicaFicta}
      onChange={setFicta}
    />
  );
  const tempoStepper = (
    <TempoStepper
      value={tempoBpm}
      onChange={value => setFields({ tempoBpm: value }, 'tempo')}
    />
  );

  if (!isList) {
    return (
      <View style={styles.row}>
        {keyPickers}
        {positionControl}
        {fictaToggle}
        {tempoStepper}
      </View>
    );
  }
  return (
    <>
      <ListRow title="Key">{keyPickers}</ListRow>
      <ListRow title="Counter-line" hasDivider>
        {positionControl}
      </ListRow>
      <ListRow title="Tempo" hasDivider>
        {tempoStepper}
      </ListRow>
      <View style={styles.ficta}>
        {fictaToggle}
        <ThemedText variant="caption" color="secondaryText">
          {describeFicta({ tonic, mode })}
        </ThemedText>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  ficta: { gap: 8, paddingTop: 4 },
});
