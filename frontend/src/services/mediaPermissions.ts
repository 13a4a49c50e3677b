import { Camera } from 'expo-camera';

export async function requestMicrophoneAccess(): Promise<boolean> {
  return (await Camera.requestMicrophonePermissionsAsync()).granted;
}

export async function requestCameraAccess(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
