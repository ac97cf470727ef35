// expo-file-system on real files, with the faults of its native sides.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { bytesIn, disk } from '@tools/node-twins/disk';

/** What the user does in the system's dialogs, and what the app's calls have cost. */
export const files = {
  reset: (platform) =>
    Object.assign(files, {
      platform,
      folder: null,
      picked: null,
      keepsAppends: true,
      isPipe: false,
      urlsParsed: 0,
    }),
};

const CONTENT = 'content://documents';
const pathOf = (uri) => fileURLToPath(uri.replace(CONTENT, 'file://'));
const uriOf = (path) => pathToFileURL(path).href;
// Android's dialogs give content: addresses.
const chosenUri = (path) =>
  uriOf(path).replace('file://', files.platform === 'android' ? CONTENT : 'file://');
const sizeOf = (path) => (fs.statSync(path).isDirectory() ? bytesIn(path) : fs.statSync(path).size);

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

class Entry {
  constructor(start, ...names) {
    // The real classes parse a URL in JavaScript here and in `name`, 0.7 ms each time.
    files.urlsParsed++;
    this.uri = [start.uri ?? start, ...names].join('/');
    this.path = pathOf(this.uri);
  }
  get name() {
    files.urlsParsed++;
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get size() {
    return this.exists ? sizeOf(this.path) : 0;
  }
  delete() {
    disk.change();
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  static async pickFileAsync() {
    if (!files.picked) return { result: null, canceled: true };
    if (files.platform === 'android') return { result: new File(chosenUri(files.picked)) };
    const copy = new File(Paths.cache, 'inbox.zip');
    fs.copyFileSync(files.picked, copy.path);
    return { result: copy };
  }
  create({ overwrite } = {}) {
    disk.change();
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async move(to, { overwrite } = {}) {
    disk.change();
    if (to.exists && !overwrite) throw new Error('Destination already exists');
    await fs.promises.rename(this.path, to.path);
  }
  async copy(to, { overwrite } = {}) {
    if (to.exists && !overwrite) throw new Error('Destination already exists');
    disk.change(this.size);
    // Android copies as many bytes as the source's channel reports, and a provider's pipe reports 0.
    if (files.isPipe && this.uri.startsWith(CONTENT)) return fs.promises.writeFile(to.path, '');
    await fs.promises.copyFile(this.path, to.path);
  }
  bytes = async () => new Uint8Array(await fs.promises.readFile(this.path));
  text = () => fs.promises.readFile(this.path, 'utf8');
  write(bytes, { append } = {}) {
    const isContent = this.uri.startsWith(CONTENT);
    // Only through a content: address is a full disk an error that JavaScript can catch.
    disk.change(isContent ? bytes.length : 0);
    const fitting = bytes.length > disk.free() ? bytes.slice(0, disk.free()) : bytes;
    fs.writeFileSync(this.path, fitting, { flag: append && files.keepsAppends ? 'a' : 'w' });
  }
  open(mode) {
    if (this.uri.startsWith(CONTENT)) throw new Error('Bad file descriptor');
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: mode === FileMode.Append ? this.size : 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes(bytes) {
        disk.change(bytes.length);
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!files.folder) throw new Error('File picking was cancelled by the user');
    return new Directory(chosenUri(files.folder));
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder exists');
    fs.mkdirSync(this.path, { recursive: true });
  }
  createFile(name) {
    const file = new File(this, name);
    file.create();
    return file;
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

function systemFolder(name) {
  fs.mkdirSync(join(disk.folder, name), { recursive: true });
  return new Directory(uriOf(disk.folder), name);
}

export const Paths = {
  get document() {
    return systemFolder('Documents');
  },
  get cache() {
    return systemFolder('Caches');
  },
  get availableDiskSpace() {
    return Math.min(64e9, disk.free());
  },
};

export const legacy = {
  async copyAsync({ from, to }) {
    disk.change(sizeOf(pathOf(from)));
    await fs.promises.copyFile(pathOf(from), pathOf(to));
  },
  readDirectoryAsync: async (uri) => fs.readdirSync(pathOf(uri)),
  getInfoAsync: async (uri) =>
    fs.existsSync(pathOf(uri)) ? { exists: true, size: sizeOf(pathOf(uri)) } : { exists: false },
  async deleteAsync(uri, { idempotent }) {
    const path = pathOf(uri);
    // A folder goes file by file, so the app can be ended half way through it.
    if (fs.existsSync(path) && fs.statSync(path).isDirectory()) {
      for (const name of fs.readdirSync(path)) await legacy.deleteAsync(`${uri}/${name}`, {});
    }
    disk.change();
    fs.rmSync(path, { recursive: true, force: idempotent ?? false });
  },
};

export function filesIn(...place) {
  const folder = new Directory(...place);
  return folder.exists ? fs.readdirSync(folder.path) : [];
}
