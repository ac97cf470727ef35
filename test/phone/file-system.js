// expo-file-system's classes on real files.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';

class Entry {
  constructor(start, ...names) {
    this.path = join(start.path ?? fileURLToPath(start), ...names);
    this.name = basename(this.path);
    this.uri = pathToFileURL(this.path).href;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  async move(to) {
    await fs.promises.rename(this.path, to.path);
  }
}

export class Directory extends Entry {
  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error('The folder exists');
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
  get size() {
    return this.list().reduce((sum, { path }) => sum + fs.statSync(path).size, 0);
  }
}

export const Paths = {
  get document() {
    return new Directory({ path: sqliteTwin.folder }, 'Documents');
  },
  get cache() {
    return new Directory({ path: sqliteTwin.folder }, 'Caches');
  },
};

export function filesIn(...place) {
  const folder = new Directory(...place);
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}
