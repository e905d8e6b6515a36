import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing } from '@/theme';

import { ToastCard } from './ToastCard';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, text2 }) => (
    <ToastCard tone="good" icon="check" title={text1} message={text2} />
  ),
  error: ({ text1, text2 }) => (
    <ToastCard tone="danger" icon="alert-circle-outline" title={text1} message={text2} />
  ),
  info: ({ text1, text2 }) => (
    <ToastCard tone="accent" icon="information-outline" title={text1} message={text2} />
  ),
};

/** Mount once, after the navigator. Displays `Toast.show({ type, text1, text2 })`. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} position="top" topOffset={insets.top + spacing.sm} />;
}
