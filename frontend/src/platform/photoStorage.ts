/** React Native streams a multipart file from its `uri`, and cannot build a Blob from bytes. */
interface NativeFilePart {
  uri: string;
  name: string;
  type: string;
}

export type FilePart = Blob | NativeFilePart;

declare global {
  interface FormData {
    append(name: string, value: FilePart): void;
  }
}

/** Every path is relative, because iOS moves the app's container on an update. */
export interface PhotoStorage {
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Returns a URI for `Image` that is valid until the app restarts, or null with no such file. */
  findUri: (path: string) => Promise<string | null>;
  findFilePart: (path: string) => Promise<FilePart | null>;
  /** Like `deleteDirectory`, it accepts a path that does not exist. */
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (path: string) => Promise<void>;
}
