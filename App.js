import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { OverlayHost } from './src/components/common/Overlay';
import { ToastHost } from './src/components/common/ToastHost';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { DependenciesContext } from './src/context/DependenciesContext';
import { ImportProvider } from './src/context/ImportContext';
import { ProjectsProvider } from './src/context/ProjectsContext';
import { SettingsProvider } from './src/context/SettingsContext';
import { RootNavigator } from './src/navigation/RootNavigator';

/** The root component. `dependencies` holds the adapters of the device, the preview or a test. */
export default function App({ dependencies }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DependenciesContext value={dependencies}>
          <SettingsProvider>
            <AppearanceProvider>
              <ProjectsProvider>
                <ImportProvider>
                  <CrashBoundary>
                    <OverlayHost>
                      <RootNavigator />
                    </OverlayHost>
                  </CrashBoundary>
                </ImportProvider>
              </ProjectsProvider>
              <ToastHost />
            </AppearanceProvider>
          </SettingsProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
