import { systemPhotoPicker } from './photo-picker';

const mockLaunchImageLibrary = jest.fn();
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
const saveImage = jest.fn(async () => ({ uri: 'file:///cache/resized' }));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: () => mockLaunchImageLibrary() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function pickPhoto({ mimeType = 'image/jpeg', width = 4032, height = 3024 }) {
  mockLaunchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///original', mimeType }] });
  mockContext.renderAsync.mockResolvedValue({
    width,
    height,
    saveAsync: saveImage,
    release: jest.fn(),
  });
  return systemPhotoPicker.pickPhoto();
}

beforeEach(() => jest.clearAllMocks());

it('resolves to null when the user cancels', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await systemPhotoPicker.pickPhoto()).toBeNull();
});

it.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'png'],
])('encodes %s as %s', async (mimeType, format) => {
  const photo = await pickPhoto({ mimeType });

  expect(saveImage).toHaveBeenCalledWith(expect.objectContaining({ format }));
  expect(photo).toMatchObject({ uri: 'file:///cache/resized', type: `image/${format}` });
});

it.each([
  { width: 16_320, height: 12_240, expectedWidth: 1600 },
  { width: 3024, height: 4032, expectedWidth: 1200 },
])('fits $width x $height within 1600 px', async ({ expectedWidth, ...size }) => {
  await pickPhoto(size);

  expect(mockContext.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('does not enlarge a small photo', async () => {
  await pickPhoto({ width: 800, height: 600 });

  expect(mockContext.resize).not.toHaveBeenCalled();
});
