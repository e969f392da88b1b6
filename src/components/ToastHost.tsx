import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { ToastMessage } from './ToastMessage';
import { spacing } from '../theme';

interface Props {
  children: ReactNode;
}

export function ToastHost({ children }: Props) {
  const insets = useSafeAreaInsets();
  // The library's own SafeAreaView has no effect on Android.
  const topInset = Platform.OS === 'android' ? insets.top : 0;
  return (
    <ToastProvider
      placement="top"
      offsetTop={topInset + spacing.xs}
      renderToast={({ message }) => <ToastMessage message={String(message)} />}
    >
      {children}
    </ToastProvider>
  );
}
