import { createHash } from 'node:crypto';

/** The content of every file by URI. A directory exists when it holds a file. */
export const files = new Map<string, Buffer>();

export const writeFile = jest.fn((uri, bytes) => void files.set(uri, Buffer.from(bytes)));

export const Paths = { cache: 'cache', document: 'documents', availableDiskSpace: Infinity };

function joinUri(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

export class File {
  static downloadFileAsync = jest.fn();

  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get md5() {
    return createHash('md5').update(files.get(this.uri)).digest('hex');
  }
  create() {
    files.set(this.uri, Buffer.alloc(0));
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`uri "${this.uri}" does not exist`);
  }
  async bytes() {
    return files.get(this.uri);
  }
  async move(destination) {
    files.set(destination.uri, files.get(this.uri));
    this.delete();
  }
  write(bytes) {
    writeFile(this.uri, bytes);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}
