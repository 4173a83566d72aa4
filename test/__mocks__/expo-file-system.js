// Files in memory. `disk.files` maps each uri to its bytes, and `disk.isFull` makes writes fail.
export const disk = { files: new Map(), isFull: false };

beforeEach(() => {
  disk.files.clear();
  disk.isFull = false;
});

export const Paths = { cache: { uri: "file:///app/cache/" } };

export class File {
  // As in the real one, a slash or ".." in a later part leads to another folder.
  constructor(first, ...rest) {
    const path = rest.map((part) => part.split("/").map(encodeURIComponent).join("/")).join("/");
    this.uri = new URL(path, first.uri ?? first).href;
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get name() {
    return decodeURIComponent(this.uri.split("/").at(-1));
  }

  rename(name) {
    const uri = new URL(encodeURIComponent(name), this.uri).href;
    if (disk.files.has(uri)) throw new Error("The file already exists");
    disk.files.set(uri, disk.files.get(this.uri));
    disk.files.delete(this.uri);
    this.uri = uri;
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}) {
    if (!/^file:\/\/\/app\/cache\/[^/]+$/.test(this.uri)) throw new Error("The folder does not exist");
    if (this.exists && !overwrite) throw new Error("The file already exists");
    disk.files.set(this.uri, new Uint8Array());
  }

  write(content, { encoding = "utf8" } = {}) {
    if (!this.exists) this.create();
    if (disk.isFull) throw new Error("No space left on device");
    disk.files.set(this.uri, new Uint8Array(Buffer.from(content, encoding)));
  }

  async bytes() {
    if (!this.exists) throw new Error("The file does not exist");
    return disk.files.get(this.uri).slice();
  }
}
