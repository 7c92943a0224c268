import type { PhotoFiles } from '@/adapters/photoFiles';

/** A photo's content is the URI that it was saved from. */
export class MemoryPhotoFiles implements PhotoFiles {
  readonly contentsByName = new Map<string, string>();

  async savePhoto(uri: string, name: string): Promise<void> {
    this.contentsByName.set(name, uri);
  }

  getPhotoUri(name: string): string {
    return `file:///documents/${name}`;
  }

  createUploadPart(name: string): Blob | undefined {
    const content = this.contentsByName.get(name);
    return content === undefined ? undefined : new Blob([content], { type: 'image/jpeg' });
  }

  deletePhoto(name: string): void {
    this.contentsByName.delete(name);
  }
}
