import fs from 'node:fs';
import path from 'node:path';
import { getDeviceDirectory } from './device-directory';

// A fake of expo-file-system for Jest, on real files. Like the library, it throws when a parent directory is missing,
// when a destination exists, and when a deleted path does not exist.

class Entry {
  constructor(...segments) {
    const [uri, ...rest] = segments.map((segment) => segment.uri ?? segment);
    // Android's content providers are directories here.
    const first = uri.replace(/^content:\//, () => `file://${encodeURI(getDeviceDirectory('content'))}`);
    if (!first.startsWith('file://')) throw new Error(`Expected a file:// URI, received ${first}`);
    this.path = path.resolve(path.join(decodeURI(first.slice('file://'.length)), ...rest));
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(`file://${encodeURI(path.dirname(this.path))}`);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  resolveDestination(destination, { overwrite = false } = {}) {
    const isInside = destination instanceof Directory && destination.exists;
    const target = isInside ? path.join(destination.path, this.name) : destination.path;
    if (overwrite) fs.rmSync(target, { recursive: true, force: true });
    if (fs.existsSync(target)) throw new Error(`Destination already exists: ${target}`);
    return target;
  }

  copySync(destination, options) {
    fs.copyFileSync(this.path, this.resolveDestination(destination, options));
  }

  moveSync(destination, options) {
    const target = this.resolveDestination(destination, options);
    fs.renameSync(this.path, target);
    this.path = target;
  }

  async copy(destination, options) {
    this.copySync(destination, options);
  }

  async move(destination, options) {
    this.moveSync(destination, options);
  }
}

export class File extends Entry {
  get uri() {
    return `file://${encodeURI(this.path)}`;
  }

  get exists() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.isFile() ?? false;
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content, { append = false, encoding = 'utf8' } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w', encoding });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
}

export class Directory extends Entry {
  get uri() {
    return `file://${encodeURI(this.path)}/`;
  }

  get exists() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error(`Directory already exists: ${this.path}`);
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  get document() {
    return new Directory(`file://${encodeURI(getDeviceDirectory('document'))}`);
  },
  get cache() {
    return new Directory(`file://${encodeURI(getDeviceDirectory('cache'))}`);
  },
  availableDiskSpace: 64_000_000_000,
};
