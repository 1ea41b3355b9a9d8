import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useProjectActions } from '../context/ProjectsContext';

function skipSubscription() {
  return () => {};
}

/**
 * The projects and their load state. It subscribes only while the calling screen is focused, so
 * drawing in the Editor does not re-render the tabs beneath it.
 * @returns {import('../services/storage/projectStore').ProjectList}
 */
export function useProjectList() {
  const { subscribe, getProjectList } = useProjectActions();
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? subscribe : skipSubscription,
    getProjectList,
  );
}
