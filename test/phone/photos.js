// The picker and the manipulator. A picture here is a real file that holds its size as JSON.
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { Directory, File, Paths } from './file-system';

function writeToCache(folderName, content) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, `${randomUUID()}.jpg`);
  writeFileSync(file.path, content);
  return file.uri;
}

export const camera = {
  reset: () => Object.assign(camera, { granted: true, next: [], pending: null, unreleased: 0 }),
  picture: (width, height, exif = {}) => ({
    uri: writeToCache('ImagePicker', JSON.stringify({ width, height })),
    exif,
  }),
  garbage: () => ({ uri: writeToCache('ImagePicker', 'garbage') }),
};

const launch = async () => ({
  canceled: camera.next.length === 0,
  assets: camera.next.length > 0 ? camera.next : null,
});

export const picker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.granted }),
  launchCameraAsync: jest.fn(launch),
  launchImageLibraryAsync: jest.fn(launch),
  async getPendingResultAsync() {
    const { pending } = camera;
    camera.pending = null;
    return pending && { canceled: false, assets: pending };
  },
};

function shared(object) {
  camera.unreleased++;
  return { ...object, release: () => camera.unreleased-- };
}

function manipulate(uri) {
  let wanted = null;
  return shared({
    resize: (size) => (wanted = size),
    async renderAsync() {
      const source = JSON.parse(readFileSync(new File(uri).path, 'utf8'));
      const scale = wanted ? wanted.width / source.width || wanted.height / source.height : 1;
      const size = {
        width: Math.round(source.width * scale),
        height: Math.round(source.height * scale),
      };
      return shared({
        ...size,
        saveAsync: async () => ({
          ...size,
          uri: writeToCache('ImageManipulator', JSON.stringify(size)),
        }),
      });
    },
  });
}

export const manipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
