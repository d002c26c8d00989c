import { UIImagePickerPreferredAssetRepresentationMode, type ImagePickerOptions } from 'expo-image-picker';

/** Neither the server nor most browsers decode HEIC. iOS converts it in Compatible mode, and Android when `quality` is below 1. */
export const PHOTO_OPTIONS = {
  mediaTypes: 'images',
  quality: 0.9,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
} satisfies ImagePickerOptions;
