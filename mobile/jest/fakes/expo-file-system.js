import { power } from "../power";

const CACHE = "file:///app/cache";
const DOCUMENTS = "file:///app/documents";

/** Each file's bytes, by uri. */
export const files = new Map();
export const Paths = { cache: { uri: CACHE }, document: { uri: DOCUMENTS } };

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return new Uint8Array(files.get(this.uri));
  }

  async move(target) {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    files.set(target.uri, files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }

  delete() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    if (power.isOn) files.delete(this.uri);
  }
}

/** As the system does when space is short. */
export function purgeCache() {
  for (const uri of files.keys()) if (uri.startsWith(CACHE)) files.delete(uri);
}

export function resetFake() {
  files.clear();
  Paths.document.uri = DOCUMENTS;
}
