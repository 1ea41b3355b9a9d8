import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Dialog } from '../../components/common/Dialog';
import { ListRow } from '../../components/common/ListRow';
import { useProjectActions } from '../../context/ProjectsContext';
import { showToast } from '../../context/toast';
import { useProjectList } from '../../hooks/useProjectList';
import { formatCount } from '../../music/formatCount';

const UNLOADED_DESCRIPTIONS = {
  loading: 'Loading projects',
  failed: 'Your projects could not be loaded',
};

function formatContents({ projects, unreadableCount }) {
  const parts = [
    projects.length > 0 && formatCount(projects.length, 'project'),
    unreadableCount > 0 && formatCount(unreadableCount, 'unreadable project'),
  ];
  return parts.filter(Boolean).join(' and ') || 'No projects';
}

/** Deletes every project file, unreadable ones too, after a confirmation that counts them. */
export function DeleteAllRow() {
  const { deleteAllProjects } = useProjectActions();
  const list = useProjectList();
  const [isConfirming, setIsConfirming] = useState(false);
  const fileCount = list.projects.length + list.unreadableCount;
  const contents = formatContents(list);

  async function handleConfirm() {
    setIsConfirming(false);
    const failureCount = await deleteAllProjects();
    if (failureCount === 0) {
      showToast({ tone: 'success', title: 'All projects deleted' });
    } else {
      showToast({
        tone: 'error',
        title: `${formatCount(failureCount, 'project')} could not be deleted`,
        message: 'Please try again.',
      });
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="error"
        title="Delete all projects"
        titleColor="error"
        description={UNLOADED_DESCRIPTIONS[list.loadStatus] ?? contents}
        hasDivider
        disabled={list.loadStatus !== 'loaded' || fileCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={Trash}
          title="Delete all projects?"
          message={`${contents} will be removed from this device. This cannot be undone.`}
          confirmLabel="Delete all"
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
