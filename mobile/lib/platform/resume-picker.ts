import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { RESUME_TOO_LARGE_MESSAGE, type ResumeUpload } from '@hirebell/contracts/applications';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { PHOTO_OPTIONS } from './photo-options';

export type ResumeSource = 'files' | 'photos' | 'camera';

/** A browser's file dialog already offers the camera and the photo library. */
export const RESUME_SOURCES: ResumeSource[] = Platform.OS === 'web' ? ['files'] : ['camera', 'photos', 'files'];

/** Both fields are absent when the user cancels. */
interface PickerResult {
  resume?: ResumeUpload;
  errorText?: string;
}

/** A phone's picker leaves a copy in the app's cache, where the résumé would outlast sign-out. */
function deletePickerCopy(uri: string): void {
  if (Platform.OS !== 'web') new File(uri).delete();
}

async function readPickedFile(asset: DocumentPickerAsset): Promise<PickerResult> {
  if (asset.size === 0) return { errorText: 'That file is empty. Choose another one.' };
  if ((asset.size ?? 0) > MAX_RESUME_BYTES) return { errorText: RESUME_TOO_LARGE_MESSAGE };
  // Only a browser fills in `base64`.
  return { resume: { fileName: asset.name, base64: asset.base64 ?? (await new File(asset.uri).base64()) } };
}

async function pickFile(): Promise<PickerResult> {
  const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
  return asset ? readPickedFile(asset).finally(() => deletePickerCopy(asset.uri)) : {};
}

async function pickPhoto(source: 'photos' | 'camera'): Promise<PickerResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { errorText: 'Allow Hirebell to use the camera in your phone’s settings, or choose a photo instead.' };

  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ ...PHOTO_OPTIONS, quality: 0.7, base64: true })).assets?.[0];
  if (!asset?.base64) return {};
  const { uri, base64 } = asset;
  deletePickerCopy(uri);
  if (base64.length * 0.75 > MAX_RESUME_BYTES) return { errorText: RESUME_TOO_LARGE_MESSAGE };
  return { resume: { fileName: 'Résumé photo.jpg', base64 } };
}

export function pickResume(source: ResumeSource): Promise<PickerResult> {
  return source === 'files' ? pickFile() : pickPhoto(source);
}
