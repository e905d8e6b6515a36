import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;

/** True where artwork would push a form out of view: on a small phone, or with large text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
}
