import Trash from 'lucide-react-native/icons/trash-2';
import { Dialog } from '../../components/common/Dialog';
import { RenameDialog } from '../../components/controls/RenameDialog';
import { useProjectActions } from '../../context/ProjectsContext';
import { showToast } from '../../context/toast';

/** Renames or deletes `project` once the user confirms. `type` is 'rename' or 'delete'. */
export function ProjectDialog({ type, project, onClose }) {
  const { saveProject, deleteProject } = useProjectActions();

  function handleRename(title) {
    if (title !== project.title) {
      saveProject({ ...project, title, updatedAt: new Date().toISOString() });
    }
  }

  async function handleDelete() {
    onClose();
    try {
      await deleteProject(project.id);
    } catch {
      showToast({
        tone: 'error',
        title: `“${project.title}” could not be deleted`,
        message: 'It is still on this device. Please try again.',
      });
    }
  }

  if (type === 'rename') {
    return (
      <RenameDialog
        title={project.title}
        onRename={handleRename}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      icon={Trash}
      title="Delete this project?"
      message={`“${project.title}” will be removed from this device. This cannot be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleDelete}
      onClose={onClose}
    />
  );
}
