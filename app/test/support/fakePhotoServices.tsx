/** The response of the `uploadPhoto` function when it refuses a photo. */
export function createUploadRefusal(code) {
  return { status: 400, body: JSON.stringify({ message: code, details: { code, params: {} } }) };
}

/** Each picker returns one image. Uploads succeed with the ids `photo-1`, `photo-2` and so on. */
export function createFakePhotoServices() {
  const fileNames = new Set();
  let uploadCount = 0;

  return {
    imagePicker: {
      requestCameraPermission: jest.fn(async () => 'granted'),
      openCamera: jest.fn(async () => ['file:///cache/camera.heic']),
      openLibrary: jest.fn(async () => ['file:///cache/library.heic']),
    },
    photoFiles: {
      importImage: jest.fn(async (_imageUri, fileName) => void fileNames.add(fileName)),
      getUri: async (fileName) => (fileNames.has(fileName) ? `file:///documents/photos/${fileName}` : null),
      listFileNames: async () => [...fileNames],
      deleteFile: async (fileName) => void fileNames.delete(fileName),
      uploadFile: jest.fn(async () => {
        uploadCount += 1;
        return { status: 200, body: JSON.stringify({ id: `photo-${uploadCount}`, width: 1600, height: 1200 }) };
      }),
    },
  };
}
