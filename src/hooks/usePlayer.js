import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../context/DependenciesContext';

/** The injected player, suspended when the caller unmounts or the app goes to the background. */
export function usePlayer() {
  const { player } = useDependencies();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        player.suspend();
      }
    });
    return () => {
      subscription.remove();
      player.suspend();
    };
  }, [player]);

  return player;
}
