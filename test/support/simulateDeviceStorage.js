import { NativeModules, Platform } from 'react-native';
import {
  FILE_SYSTEM_CONSTANTS,
  createNativeFileSystem,
} from '../fakes/nativeFileSystem';

NativeModules.RNFSManager = {
  ...FILE_SYSTEM_CONSTANTS,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

// react-native-fs reads its native module on import, so the adapter loads after the assignment.
const { createDeviceFileStore } = require('../../src/native/fileStore');

/** The device `FileStore`, through the JavaScript of react-native-fs, on an empty file system. */
export function simulateDeviceStorage(platform) {
  const fileSystem = createNativeFileSystem(platform);
  Platform.OS = platform;
  Object.assign(NativeModules.RNFSManager, fileSystem.nativeMethods);
  return { fileSystem, fileStore: createDeviceFileStore() };
}
