import { launchImageLibrary } from 'react-native-image-picker';

// Leaves room for the server's square crop, and still uploads on one bar of signal.
const LONGEST_SIDE = 1280;

export const libraryPhotoPicker = {
  pick: async () => {
    const { assets, didCancel, errorCode, errorMessage } =
      await launchImageLibrary({
        mediaType: 'photo',
        // Turns HEIC, which the server cannot read, into JPEG.
        assetRepresentationMode: 'compatible',
        maxWidth: LONGEST_SIDE,
        maxHeight: LONGEST_SIDE,
        quality: 0.8,
      });
    if (didCancel) {
      return null;
    }
    if (errorCode === 'permission') {
      return { refused: true };
    }
    if (errorCode) {
      throw new Error(errorMessage);
    }
    const [{ uri, type, fileName }] = assets;
    return { uri, file: { uri, type, name: fileName } };
  },
};
