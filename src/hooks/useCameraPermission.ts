import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

/** Requests the permission on mount, and rechecks it when the rider returns from Settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void refreshPermission();
      }),
    [refreshPermission],
  );

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
