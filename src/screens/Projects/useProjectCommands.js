import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useProjectActions } from '../../context/ProjectsContext';
import { duplicateProject } from './duplicateProject';

/**
 * What a row can do to its project. `commands` is constant, and `dialog` holds the props of the
 * `ProjectDialog` to show, or `null`.
 */
export function useProjectCommands() {
  const navigation = useNavigation();
  const { getProjectList, saveProject } = useProjectActions();
  const [dialog, setDialog] = useState(null);

  const commands = useMemo(() => {
    const onClose = () => setDialog(null);
    return {
      openProject: project =>
        navigation.navigate('Editor', { projectId: project.id }),
      requestRename: project => setDialog({ type: 'rename', project, onClose }),
      requestDelete: project => setDialog({ type: 'delete', project, onClose }),
      createDuplicate: project =>
        saveProject(duplicateProject(project, getProjectList().projects)),
    };
  }, [navigation, getProjectList, saveProject]);

  return { commands, dialog };
}
