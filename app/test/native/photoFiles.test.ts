import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { nativePhotoFiles } from '../../src/native/photos/photoFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The saved file describes its encoding and has 15,000 bytes per percent of quality. */
function mockDecodedImage(originalDimensions) {
  function createContext({ width, height }) {
    async function saveAsync({ format, compress }) {
      const file = new File(Paths.cache, `${compress}.${format}`);
      file.write(`${format} ${width}x${height}`.padEnd(compress * 1_500_000));
      return { uri: file.uri };
    }
    const release = jest.fn();
    return { release, resize: createContext, renderAsync: async () => ({ width, height, saveAsync, release }) };
  }
  ImageManipulator.manipulate.mockReturnValue(createContext(originalDimensions));
}

beforeEach(async () => {
  mockDecodedImage({ width: 4032, height: 3024 });
  await nativePhotoFiles.importImage('file:///picker/heic-labelled-as.jpg', 'a.jpg');
});

afterEach(() => new Directory(Paths.document, 'photos').delete());

it('encodes a 4032x3024 image as a 1600x1200 JPEG', async () => {
  const file = new File(await nativePhotoFiles.getUri('a.jpg'));

  expect((await file.text()).trim()).toBe('jpeg 1600x1200');
});

it('lowers the quality until the file is within 1 MB', async () => {
  expect(new File(await nativePhotoFiles.getUri('a.jpg')).size).toBe(900_000);
});

it('keeps the photo in the document directory under its file name', async () => {
  expect(await nativePhotoFiles.getUri('a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
  expect(await nativePhotoFiles.listFileNames()).toEqual(['a.jpg']);
});

it('has no URI for a deleted photo', async () => {
  await nativePhotoFiles.deleteFile('a.jpg');

  expect(await nativePhotoFiles.getUri('a.jpg')).toBeNull();
});
