// The phone's files and AsyncStorage, for phone tests and for quick Node tests that import this first.
import storage from './async-storage';
import { files } from './file-system';

jest.mock('@react-native-async-storage/async-storage', () => require('./async-storage'));
jest.mock('expo-file-system', () => require('./file-system'));
jest.mock('expo-file-system/legacy', () => require('./file-system').legacy);
jest.mock('expo-image-manipulator', () => require('./photos').manipulator);

beforeEach(async () => {
  files.reset(require('react-native').Platform.OS);
  await storage.clear();
});
