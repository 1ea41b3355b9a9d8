import { useEffect, useMemo, useState } from 'react';
import { useFlushOnAppStateChange } from '../hooks/useFlushOnAppStateChange';
import { useStableCallback } from '../hooks/useStableCallback';
import { createSaveQueue } from '../services/storage/saveQueue';
import {
  SETTINGS_PATH,
  readSettingsFile,
  writeSettingsFile,
} from '../services/storage/settingsFile';
import { useDependencies } from './DependenciesContext';
import { createRequiredContext } from './createRequiredContext';
import { showToast } from './toast';

const [SettingsContext, useSettings] =
  createRequiredContext('SettingsProvider');

/** `useSettings()` gives `{ settings, updateSettings(changes) }`. */
export { useSettings };

function showSaveFailure() {
  showToast({
    tone: 'error',
    title: 'Settings could not be saved',
    message:
      'They apply for now, and Discant will keep trying. Check that this device has free space.',
  });
}

/** Loads the settings, then renders `children`. Saves each update. */
export function SettingsProvider({ children }) {
  const { fileStore } = useDependencies();
  const [settings, setSettings] = useState(null);
  const [saveQueue] = useState(() =>
    createSaveQueue({
      writeValue: value => writeSettingsFile(fileStore, value),
      onFailure: showSaveFailure,
    }),
  );

  useEffect(() => {
    readSettingsFile(fileStore).then(setSettings);
    return saveQueue.cancelRetry;
  }, [fileStore, saveQueue]);
  useFlushOnAppStateChange(saveQueue.flush);

  const updateSettings = useStableCallback(changes => {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    saveQueue.save(SETTINGS_PATH, nextSettings);
  });
  const value = useMemo(
    () => ({ settings, updateSettings }),
    [settings, updateSettings],
  );

  if (settings === null) {
    return null;
  }
  return <SettingsContext value={value}>{children}</SettingsContext>;
}
