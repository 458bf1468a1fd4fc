import { Camera } from 'expo-camera';

/** Asks for the camera if need be. False on a refusal, and on a device that has none. */
export function mayUseCamera(): Promise<boolean> {
  return Camera.requestCameraPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );
}
