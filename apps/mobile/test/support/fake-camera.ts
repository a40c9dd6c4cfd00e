const fresh = () => ({
  granted: true,
  /** What the next photo is like; null when the member closes the camera. */
  next: { width: 3024, height: 4032, isDamaged: false },
  /** Answers only once `close` is called, which it never is if the system ends the app. */
  hangs: false,
  close: undefined,
  /** What Android kept for the next start. */
  pending: null,
  /** The cache folder, by URI. */
  files: new Map(),
  launches: [],
});

/** The camera, the image manipulator and the files between them. Assign to its fields. */
export const fakeCamera = { ...fresh(), reset: () => Object.assign(fakeCamera, fresh()) };

let count = 0;

function save(image) {
  const uri = `file:///cache/${(count += 1)}.jpg`;
  fakeCamera.files.set(uri, image);
  return uri;
}

export const imagePicker = {
  CameraType: { front: 'front', back: 'back' },
  requestCameraPermissionsAsync: async () => ({ granted: fakeCamera.granted }),
  getPendingResultAsync: async () => fakeCamera.pending,
  async launchCameraAsync({ cameraType }) {
    fakeCamera.launches.push(cameraType);
    if (!fakeCamera.next) return { canceled: true, assets: null };
    const result = { canceled: false, assets: [{ uri: save(fakeCamera.next) }] };
    if (!fakeCamera.hangs) return result;
    fakeCamera.pending = result;
    return new Promise((resolve) => (fakeCamera.close = () => resolve(result)));
  },
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let image = fakeCamera.files.get(uri);
      const context = {
        release() {},
        resize(size) {
          image = { ...image, ...size };
          return context;
        },
        async renderAsync() {
          if (image.isDamaged) throw new Error('Could not load the image');
          const base64 = btoa(`${uri} at ${image.width}x${image.height}`);
          return { ...image, release() {}, saveAsync: async () => ({ uri: save(image), base64 }) };
        },
      };
      return context;
    },
  },
};

export const fileSystem = {
  File: class {
    constructor(uri) {
      this.delete = () => fakeCamera.files.delete(uri);
    }
  },
};
