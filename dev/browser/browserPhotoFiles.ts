import type { PhotoFiles } from '@/adapters/photoFiles';
import type { TemporaryFiles } from '@/adapters/photoPicker';

function getKey(name: string): string {
  return `dev.photo.${name}`;
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps each photo in localStorage, as base64. */
export const browserPhotoFiles: PhotoFiles = {
  async savePhoto(uri, name) {
    const bytes = new Uint8Array(await (await readBlob(uri)).arrayBuffer());
    const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    localStorage.setItem(getKey(name), btoa(binaryText));
  },
  getPhotoUri: (name) => `data:image/jpeg;base64,${localStorage.getItem(getKey(name))}`,
  createUploadPart(name) {
    const base64Text = localStorage.getItem(getKey(name));
    if (base64Text === null) return undefined;
    const bytes = Uint8Array.from(atob(base64Text), (character) => character.charCodeAt(0));
    return new File([bytes], name, { type: 'image/jpeg' });
  },
  deletePhoto: (name) => localStorage.removeItem(getKey(name)),
};

export const browserTemporaryFiles: TemporaryFiles = {
  getByteLength: async (uri) => (await readBlob(uri)).size,
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
