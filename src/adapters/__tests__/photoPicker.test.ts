import { launchImageLibraryAsync } from 'expo-image-picker';
import { createExpoPhotoPicker } from '../photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
// A source URI names its size, such as 4000x3000, and so does each saved file.
jest.mock('expo-image-manipulator', () => {
  const createImage = (width: number, height: number) => ({
    width,
    height,
    release: () => {},
    saveAsync: async ({ format }: { format: string }) => ({ uri: `${width}x${height}.${format}` }),
  });
  const createContext = (width: number, height: number) => ({
    resize: (size: { width: number }) => createContext(size.width, (height * size.width) / width),
    renderAsync: async () => createImage(width, height),
  });
  const manipulate = (source: string | { width: number; height: number }) =>
    typeof source === 'string'
      ? createContext(parseInt(source), parseInt(source.split('x')[1]))
      : createContext(source.width, source.height);
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const deleteFile = jest.fn();
const getByteLength = async (uri: string) => parseInt(uri);

/** A saved file has one byte per pixel of width. */
function pickPhoto(uri: string, maxBytes: number) {
  const assets = [{ uri, width: 0, height: 0 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return createExpoPhotoPicker({ getByteLength, deleteFile }).pickPhoto('library', maxBytes);
}

describe('pickPhoto', () => {
  it.each([
    ['4000x3000.heic', '1600x1200.jpeg'],
    ['3000x4000.heic', '1200x1600.jpeg'],
    ['800x600.png', '800x600.jpeg'],
  ])('re-encodes %s as %s', async (sourceUri, expectedUri) => {
    expect(await pickPhoto(sourceUri, Infinity)).toBe(expectedUri);
  });

  it('shrinks again while the file exceeds maxBytes', async () => {
    expect(await pickPhoto('4000x3000.heic', 1599)).toBe('1024x768.jpeg');
  });

  it('deletes the picked original, which can carry GPS tags', async () => {
    await pickPhoto('2000x1000.heic', Infinity);

    expect(deleteFile).toHaveBeenCalledWith('2000x1000.heic');
  });

  it('rejects when no size fits maxBytes', async () => {
    await expect(pickPhoto('4000x3000.heic', 1)).rejects.toThrow('maxBytes');
  });
});
