import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createBrowserExporter } from './standIns/exporter';
import { createBrowserFileSource } from './standIns/fileSource';
import { createBrowserFileStore } from './standIns/fileStore';
import { createBrowserPlayer } from './standIns/player';
import { createBrowserSolver } from './standIns/solver';

const dependencies = {
  fileStore: createBrowserFileStore(),
  solver: createBrowserSolver(),
  player: createBrowserPlayer(),
  exporter: createBrowserExporter(),
  fileSource: createBrowserFileSource(),
  // A desktop browser has no haptic hardware.
  haptics: { playTick() {} },
};

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { dependencies },
});
