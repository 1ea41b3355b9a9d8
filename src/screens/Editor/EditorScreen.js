import { useState } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useProjectActions } from '../../context/ProjectsContext';
import { useSettings } from '../../context/SettingsContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createProject } from '../../project/createProject';
import { TypeEntryProvider } from './entry/TypeEntryContext';
import { EditorHeader } from './header/EditorHeader';
import { BottomBar } from './layout/BottomBar';
import { CardRow } from './layout/CardRow';
import { SideBar } from './layout/SideBar';
import { SidePanel } from './layout/SidePanel';
import { Workspace } from './layout/Workspace';
import { getEditorLayout } from './layout/getEditorLayout';
import { PanelSheet } from './panels/PanelSheet';
import { useEditorModel } from './state/useEditorModel';

const PANE_OPTIONS = [
  { value: 'grid', label: 'Grid' },
  { value: 'notation', label: 'Notation' },
];

/** System bars, and the bar that iPadOS shows with a hardware keyboard, are lower than this. */
const MIN_SOFT_KEYBOARD_HEIGHT = 140;

/** With less room above the keyboard, the header gives way to the field and the notation. */
const MIN_TYPING_HEIGHT_WITH_HEADER = 380;

/** Edits the stored project `route.params.projectId`, or a new one if there is no such parameter. */
export function EditorScreen({ route, navigation }) {
  const projectId = route.params?.projectId;
  return (
    <Editor
      key={projectId}
      projectId={projectId}
      onBack={() => navigation.goBack()}
    />
  );
}

function Editor({ projectId, onBack }) {
  const { settings } = useSettings();
  const { getProject } = useProjectActions();
  const [initialProject] = useState(() =>
    projectId ? getProject(projectId) : createProject(settings),
  );
  const model = useEditorModel(initialProject);
  const windowSize = useWindowDimensions();
  const [visibleSize, handleLayout] = useMeasuredSize();
  const [selectedPane, setSelectedPane] = useState('grid');

  const layout = getEditorLayout(windowSize);
  const { arrangement, gap } = layout;
  const isKeyboardUp =
    visibleSize.height > 0 &&
    windowSize.height - visibleSize.height >= MIN_SOFT_KEYBOARD_HEIGHT;
  const hasHeader =
    !(isKeyboardUp && model.isTyping) ||
    visibleSize.height >= MIN_TYPING_HEIGHT_WITH_HEADER;
  const hasBottomBar = arrangement === 'cardRow' || arrangement === 'bottomBar';
  const safeEdges =
    hasBottomBar || isKeyboardUp
      ? ['left', 'right']
      : ['left', 'right', 'bottom'];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View testID="editor" onLayout={handleLayout} style={styles.fill}>
        {hasHeader && (
          <EditorHeader model={model} layout={layout} onBack={onBack}>
            {layout.hasPaneSwitch && (
              <SegmentedControl
                label="View"
                options={PANE_OPTIONS}
                value={selectedPane}
                onChange={setSelectedPane}
              />
            )}
          </EditorHeader>
        )}
        <SafeAreaView
          edges={safeEdges}
          style={[styles.fill, { gap, padding: gap }]}
        >
          <View style={[styles.mainRow, { gap }]}>
            <TypeEntryProvider model={model}>
              <Workspace
                model={model}
                layout={layout}
                selectedPane={selectedPane}
              />
              {arrangement === 'sidePanel' && (
                <SidePanel
                  model={model}
                  layout={layout}
                  isKeyboardUp={isKeyboardUp}
                />
              )}
              {arrangement === 'sideBar' && (
                <SideBar model={model} isKeyboardUp={isKeyboardUp} />
              )}
            </TypeEntryProvider>
          </View>
          {arrangement === 'cardRow' && !isKeyboardUp && (
            <CardRow model={model} />
          )}
        </SafeAreaView>
        {hasBottomBar && !isKeyboardUp && (
          <BottomBar model={model} hasResult={arrangement === 'bottomBar'} />
        )}
        {arrangement === 'bottomBar' && model.panel && (
          <PanelSheet key={model.panel} model={model} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mainRow: { flex: 1, flexDirection: 'row' },
});
