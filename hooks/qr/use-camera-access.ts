import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

type CameraAccess = { status: 'pending' | 'granted' | 'denied'; requestAccess: () => void };

/** Asks for the camera on first use, and checks again when the user returns from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  const requestAccess = () => void requestPermission();
  if (!permission) return { status: 'pending', requestAccess };
  return { status: permission.granted ? 'granted' : 'denied', requestAccess };
}
