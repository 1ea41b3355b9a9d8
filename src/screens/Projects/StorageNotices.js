import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useProjectActions } from '../../context/ProjectsContext';
import { formatCount } from '../../music/formatCount';
import { MessageCard } from './MessageCard';

/** What went wrong in reading or writing the projects of `list`, if anything. */
export function StorageNotices({ list }) {
  const { loadProjects } = useProjectActions();
  const { loadStatus, unreadableCount, unsavedIds } = list;
  return (
    <>
      {loadStatus === 'failed' && (
        <MessageCard
          icon={TriangleAlert}
          tone="error"
          title="Your projects could not be loaded"
          message="Nothing has been deleted. Try again, or restart Discant."
        >
          <Button
            label="Try again"
            icon={RotateCw}
            variant="tinted"
            onPress={loadProjects}
          />
        </MessageCard>
      )}
      {unsavedIds.length > 0 && (
        <Notice
          tone="error"
          title={`${formatCount(unsavedIds.length, 'project')} could not be saved`}
          message="Discant keeps trying while it is open. Free some space on this device, or export a copy."
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unreadableCount, 'project')} could not be read`}
          message="Damaged files, and files from a newer version, are left untouched. Updating Discant may help."
        />
      )}
    </>
  );
}
