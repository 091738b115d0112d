// Stands in for the native halves of the file system and the image manipulator, as their sources describe them.

/** A photo's file: its size as stored, and its EXIF orientation. */
interface ImageFile {
  width: number;
  height: number;
  orientation?: number;
}

export const phone = { home: 'file:///app-1', files: new Map<string, ImageFile>() };

let made = 0;

export function inCache(file: ImageFile): string {
  const uri = `${phone.home}/cache/${++made}.jpg`;
  phone.files.set(uri, file);
  return uri;
}

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  create() {}
  copy(to: Entry) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    phone.files.set(to.uri, phone.files.get(this.uri)!);
  }
  move(to: Entry) {
    this.copy(to);
    this.delete();
  }
  delete() {
    phone.files.delete(this.uri);
  }
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: {
    get document() {
      return new Entry(phone.home, 'documents');
    },
  },
};

function manipulate(uri: string) {
  const { width, height, orientation } = phone.files.get(uri)!;
  // Both platforms turn an image upright as they load it.
  let size = orientation === 6 ? { width: height, height: width } : { width, height };
  const context = {
    resize(to: Partial<typeof size>) {
      const scale = to.width ? to.width / size.width : to.height! / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    async renderAsync() {
      const rendered = size;
      return { ...rendered, saveAsync: async () => ({ uri: inCache(rendered) }), release() {} };
    },
    release() {},
  };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
