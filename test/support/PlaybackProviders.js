import { useState } from 'react';
import { AppearanceProvider } from '../../src/context/AppearanceContext';
import { DependenciesContext } from '../../src/context/DependenciesContext';
import { SettingsProvider } from '../../src/context/SettingsContext';
import { DEFAULT_SETTINGS } from '../../src/project/defaultSettings';
import { serializeSettings } from '../../src/project/settingsSchema';
import { SETTINGS_PATH } from '../../src/services/storage/settingsFile';
import { createMemoryFileStore } from '../fakes/fileStore';

/** The providers that the playback hooks need, with half notes unless `settings` differ. */
export function PlaybackProviders({ player, settings, children }) {
  const [dependencies] = useState(() => ({
    player,
    fileStore: createMemoryFileStore({
      [SETTINGS_PATH]: serializeSettings({
        ...DEFAULT_SETTINGS,
        notationValue: 'half',
        ...settings,
      }),
    }),
  }));
  return (
    <DependenciesContext value={dependencies}>
      <SettingsProvider>
        <AppearanceProvider appearance="light">{children}</AppearanceProvider>
      </SettingsProvider>
    </DependenciesContext>
  );
}
