import { useEffect } from 'react';
import { useProjectActions } from '../../../context/ProjectsContext';

function hasSameSolveOutcome(firstProject, secondProject) {
  return (
    firstProject.solveStatus === secondProject.solveStatus &&
    firstProject.selectedOptionKey === secondProject.selectedOptionKey
  );
}

/**
 * Saves `project` after each change and flushes on unmount. Before the first edit, a new project is
 * not saved at all, and a stored one only if solving changed its status or selection.
 */
export function useAutosave(project, { isEdited, isSolving }) {
  const { getProject, saveProject, flushProjects } = useProjectActions();

  useEffect(() => {
    const storedProject = getProject(project.id);
    const hasNewOutcome =
      storedProject &&
      !isSolving &&
      !hasSameSolveOutcome(storedProject, project);
    if (isEdited || hasNewOutcome) {
      saveProject(project);
    }
  }, [project, isEdited, isSolving, getProject, saveProject]);

  useEffect(
    () => () => {
      flushProjects();
    },
    [flushProjects],
  );
}
