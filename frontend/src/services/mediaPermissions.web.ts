/** expo-camera's web request leaves the microphone recording, so this stops the tracks itself. */
async function requestAccess(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch {
    return false;
  }
}

export const requestMicrophoneAccess = () => requestAccess({ audio: true });

export const requestCameraAccess = () => requestAccess({ video: true });
