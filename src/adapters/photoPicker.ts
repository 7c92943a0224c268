import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// The first size that fits is used. Even the largest is modest, because it travels on a crowded network.
const MAX_EDGES_PIXELS = [1600, 1024, 640];
const JPEG_QUALITY = 0.7;

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Shows the system prompt where it still can. The library picker needs no permission. */
  requestCameraPermission(): Promise<boolean>;
  /** The URI of a temporary JPEG of at most `maxBytes`, or null when the visitor cancelled. */
  pickPhoto(source: PhotoSource, maxBytes: number): Promise<string | null>;
  /** Deletes a result of pickPhoto, which would otherwise outlast a sign-out. */
  discardPhoto(uri: string): void;
}

export interface TemporaryFiles {
  getByteLength(uri: string): Promise<number>;
  deleteFile(uri: string): void;
}

export function createExpoPhotoPicker(files: TemporaryFiles): PhotoPicker {
  // Always re-encodes: the picked file can be HEIC, and can carry GPS tags.
  async function shrinkPhoto(uri: string, maxBytes: number): Promise<string> {
    // The picker's own width and height can be 0, so the decoded image is measured.
    const image = await ImageManipulator.manipulate(uri).renderAsync();
    try {
      for (const maxEdgePixels of MAX_EDGES_PIXELS) {
        const jpegUri = await saveAsJpeg(image, maxEdgePixels);
        if ((await files.getByteLength(jpegUri)) <= maxBytes) return jpegUri;
        files.deleteFile(jpegUri);
      }
      throw new Error(`The photo exceeds maxBytes ${maxBytes} at every size`);
    } finally {
      image.release();
    }
  }

  return {
    requestCameraPermission: async () =>
      (await ImagePicker.requestCameraPermissionsAsync()).granted,
    async pickPhoto(source, maxBytes) {
      const launchPicker =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
      return asset
        ? shrinkPhoto(asset.uri, maxBytes).finally(() => files.deleteFile(asset.uri))
        : null;
    },
    discardPhoto: files.deleteFile,
  };
}

async function saveAsJpeg(image: ImageRef, maxEdgePixels: number): Promise<string> {
  const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
  const resizedImage = await ImageManipulator.manipulate(image)
    .resize({ width: Math.ceil(image.width * scale) })
    .renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}
