import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import type { HttpClient } from '@/api/httpClient';

export function showDevError(error: Error): void {
  Toast.show({ type: 'error', text1: 'Dev menu request failed', text2: error.message });
}

/** Loads one of the dev server's own routes when the menu opens. */
export function useDevResource<Data>(http: HttpClient, path: string): Data | undefined {
  const [data, setData] = useState<Data>();
  useEffect(() => {
    http.get<Data>(path).then((response) => setData(response.data), showDevError);
  }, [http, path]);
  return data;
}
