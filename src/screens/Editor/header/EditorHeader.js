import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/common/IconButton';
import { Sheet } from '../../../components/common/Sheet';
import { RenameDialog } from '../../../components/controls/RenameDialog';
import { useStyles } from '../../../hooks/useStyles';
import { ActivitySwitch } from '../practice/ActivitySwitch';
import { ExportButton } from './ExportButton';
import { KeySummaryButton, RenameButton } from './HeaderTitle';
import { KeyControls } from './KeyControls';
import { OverflowMenuButton } from './OverflowMenuButton';

const SAFE_EDGES = ['top', 'left', 'right'];

/** The title, key controls, undo and export. `children` go before the undo button. */
export function EditorHeader({ model, layout, onBack, children }) {
  const styles = useStyles(buildStyles);
  const [overlay, setOverlay] = useState(null);
  const { editor } = model;
  const { project, dispatchEdit } = editor;
  const { keyControlsLocation } = layout;
  const isCondensed = keyControlsLocation === 'sheet';
  const closeOverlay = () => setOverlay(null);
  const openRename = () => setOverlay('rename');

  return (
    <SafeAreaView edges={SAFE_EDGES} style={styles.header}>
      <View style={styles.row}>
        <IconButton
          label="Back"
          icon={ChevronLeft}
          variant="plain"
          onPress={onBack}
        />
        {isCondensed ? (
          <KeySummaryButton
            project={project}
            onPress={() => setOverlay('key')}
          />
        ) : (
          <RenameButton title={project.title} onPress={openRename} />
        )}
        {keyControlsLocation === 'firstRow' && <KeyControls editor={editor} />}
        {children}
        {layout.hasHeaderActivitySwitch && <ActivitySwitch model={model} />}
        <IconButton
          label="Undo"
          icon={Undo}
          variant="plain"
          disabled={!editor.canUndo}
          onPress={() => dispatchEdit({ type: 'undo' })}
        />
        {isCondensed ? (
          <OverflowMenuButton model={model} onRename={openRename} />
        ) : (
          <IconButton
            label="Redo"
            icon={Redo}
            variant="plain"
            disabled={!editor.canRedo}
            onPress={() => dispatchEdit({ type: 'redo' })}
          />
        )}
        <ExportButton model={model} hasLabel={layout.hasExportLabel} />
      </View>
      {keyControlsLocation === 'secondRow' && (
        <View style={styles.secondRow}>
          <KeyControls editor={editor} />
        </View>
      )}
      {overlay === 'key' && (
        <Sheet title="Key and tempo" isScrimLight onClose={closeOverlay}>
          <KeyControls editor={editor} isList />
        </Sheet>
      )}
      {overlay === 'rename' && (
        <RenameDialog
          title={project.title}
          onRename={title =>
            dispatchEdit({ type: 'setFields', fields: { title } })
          }
          onClose={closeOverlay}
        />
      )}
    </SafeAreaView>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    header: {
      backgroundColor: palette.card,
      borderBottomColor: palette.border,
      borderBottomWidth: 1,
    },
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 4,
      paddingLeft: 4,
      paddingRight: 12,
      paddingVertical: 8,
    },
    secondRow: { paddingBottom: 8, paddingHorizontal: 12 },
  });
}
