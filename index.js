import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDeviceExporter } from './src/native/exporter';
import { createDeviceFileSource } from './src/native/fileSource';
import { createDeviceFileStore } from './src/native/fileStore';
import { createDeviceHaptics } from './src/native/haptics';
import { createDevicePlayer } from './src/native/player';
import { createDeviceSolver } from './src/native/solver';
import { createDeviceSystemAppearance } from './src/native/systemAppearance';

const dependencies = {
  fileStore: createDeviceFileStore(),
  solver: createDeviceSolver(),
  player: createDevicePlayer(),
  exporter: createDeviceExporter(),
  fileSource: createDeviceFileSource(),
  haptics: createDeviceHaptics(),
  systemAppearance: createDeviceSystemAppearance(),
};

function DeviceApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
