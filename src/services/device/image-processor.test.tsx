import { createDeviceImageProcessor } from './image-processor';

const mockImage = { width: 0, height: 0, release: jest.fn(), saveAsync: jest.fn(async () => ({})) };
const mockContext = {
  rotate: jest.fn(),
  crop: jest.fn(),
  resize: jest.fn(),
  release: jest.fn(),
  renderAsync: async () => mockImage,
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdgePixels: 1600, quality: 0.7 };

/** Returns a source that reports no size and decodes to width × height. */
function createSource(width: number, height: number) {
  Object.assign(mockImage, { width, height });
  return { uri: 'file:///cache/source.heic', width: 0, height: 0 };
}

beforeEach(() => jest.clearAllMocks());

it('passes only the long edge to resize', async () => {
  await createDeviceImageProcessor().createJpeg(createSource(3000, 4000), OPTIONS);

  expect(mockContext.resize.mock.calls).toEqual([[{ height: 1600 }]]);
});

it('re-encodes a small image without upscaling it', async () => {
  await createDeviceImageProcessor().createJpeg(createSource(800, 600), OPTIONS);

  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('crops in whole pixels of the decoded image', async () => {
  const edit = { rotationDegrees: 0, crop: { left: 0.3333, top: 0, right: 1, bottom: 0.5 } };
  await createDeviceImageProcessor().createJpeg(createSource(1000, 801), { ...OPTIONS, edit });

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 333,
    originY: 0,
    width: 667,
    height: 401,
  });
});
