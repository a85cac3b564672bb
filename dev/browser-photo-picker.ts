import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/services/photo-picker';

/** A browser's `FormData` uploads a `File`, not a URI. The file is sent without resizing. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    return asset?.file ? Object.assign(asset.file, { uri: asset.uri }) : null;
  },
};
