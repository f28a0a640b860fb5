import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { createDevicePhotoLibrary } from '../devicePhotoLibrary';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const openFile = jest.fn(() => new Blob());
const photoLibrary = createDevicePhotoLibrary(openFile);

/** The fake manipulator names the saved file `<width>.<format>`. */
function givenPhoto(mimeType: string, width: number, height: number): void {
  let size = { width, height };
  const context = {
    release: jest.fn(),
    resize: (target: { width: number }) => {
      size = { width: target.width, height: (height * target.width) / width };
      return context;
    },
    renderAsync: async () => {
      const imageSize = size;
      const saveAsync = async ({ format }: { format: string }) => ({
        uri: `${imageSize.width}.${format}`,
      });
      return { ...imageSize, release: jest.fn(), saveAsync };
    },
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri: 'photo', mimeType }],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
});

describe('the device photo library', () => {
  it.each([
    ['converts a HEIC photo to a downscaled JPEG', 'image/heic', 4032, 3024, '1280.jpeg'],
    ['limits the height of a long screenshot', 'image/png', 1000, 5120, '500.png'],
    ['keeps the size and transparency of a small figure', 'image/png', 300, 200, '300.png'],
  ])('%s', async (_, mimeType, width, height, expectedUri) => {
    givenPhoto(mimeType, width, height);

    await photoLibrary.pickPhoto();

    expect(openFile).toHaveBeenCalledWith(expectedUri);
  });

  it('opens no picker after a refusal', async () => {
    (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

    expect(await photoLibrary.pickPhoto()).toEqual({ status: 'denied' });
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('reports a closed picker as cancelled', async () => {
    (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

    expect(await photoLibrary.pickPhoto()).toEqual({ status: 'cancelled' });
  });
});
