import { StackActions, useNavigation } from '@react-navigation/native';
import { useImport, useImportState } from '../../context/ImportContext';
import { useProjectActions } from '../../context/ProjectsContext';
import { useSettings } from '../../context/SettingsContext';
import { createImportedProject } from '../../services/importFile';
import { ImportSheet } from './ImportSheet';

/** Shows the Import review while a file is open. Mount it beside the root navigator. */
export function ImportReviewHost() {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { saveProject } = useProjectActions();
  const { startImport, closeImport } = useImport();
  const importState = useImportState();

  function handleConfirm(importResult) {
    const project = createImportedProject(importResult, settings);
    saveProject(project);
    closeImport();
    // A file opened from another app can arrive while another project is in the Editor.
    const isEditorOpen = navigation.getCurrentRoute().name === 'Editor';
    const createAction = isEditorOpen
      ? StackActions.replace
      : StackActions.push;
    navigation.dispatch(createAction('Editor', { projectId: project.id }));
  }

  if (importState.status === 'idle') {
    return null;
  }
  return (
    <ImportSheet
      importState={importState}
      onConfirm={handleConfirm}
      onPickFile={startImport}
      onClose={closeImport}
    />
  );
}
