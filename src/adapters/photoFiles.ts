import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from './photoPicker';

/** Photos that wait to be sent. They are known by name, because iOS moves the directory on update. */
export interface PhotoFiles {
  /** Copies a picked photo out of the cache directory, which the system can empty at any time. */
  savePhoto(uri: string, name: string): Promise<void>;
  getPhotoUri(name: string): string;
  /** A value for FormData.append, or undefined when the file is missing. */
  createUploadPart(name: string): Blob | undefined;
  deletePhoto(name: string): void;
}

function getDirectory(): Directory {
  return new Directory(Paths.document, 'request-photos');
}

function getFile(name: string): File {
  return new File(getDirectory(), name);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export const expoPhotoFiles: PhotoFiles = {
  async savePhoto(uri, name) {
    getDirectory().create({ idempotent: true });
    await new File(uri).copy(getFile(name));
  },
  getPhotoUri: (name) => getFile(name).uri,
  createUploadPart(name) {
    const { exists, uri } = getFile(name);
    // React Native's FormData streams a file from this object, which the DOM types do not know.
    return exists ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob) : undefined;
  },
  deletePhoto: (name) => deleteIfExists(getFile(name)),
};

export const expoTemporaryFiles: TemporaryFiles = {
  getByteLength: async (uri) => new File(uri).size,
  deleteFile(uri) {
    // Anything outside the cache directory is the visitor's own file, not the picker's copy.
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
};
