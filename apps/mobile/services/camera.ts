import type { PhotoKind } from '@crew-meetup/shared';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { shrinkPhoto } from './photo-files';

export type CameraProblem = 'denied' | 'unavailable' | 'unreadable';

/** Neither is set when the member closed the camera without a photo. */
export interface Shot {
  photo?: string;
  problem?: CameraProblem;
}

async function develop({ assets }: ImagePickerResult): Promise<Shot> {
  if (!assets?.[0]) return {};
  try {
    return { photo: await shrinkPhoto(assets[0].uri) };
  } catch {
    return { problem: 'unreadable' };
  }
}

/** `onTaken` runs when the camera has closed and the photo is being prepared. */
export async function takePhoto(kind: PhotoKind, onTaken: () => void): Promise<Shot> {
  try {
    if (!(await requestCameraPermissionsAsync()).granted) return { problem: 'denied' };
    const result = await launchCameraAsync({
      cameraType: kind === 'selfie' ? CameraType.front : CameraType.back,
    });
    onTaken();
    return await develop(result);
  } catch {
    return { problem: 'unavailable' };
  }
}

/** Android may end the app while its camera is open, and then keeps the photo for the next start. */
export async function recoverPhoto(): Promise<Shot> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? develop(result) : {};
}
