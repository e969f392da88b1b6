import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { ToastMessage } from './ToastMessage';
import { spacing } from '../theme';

interface Props {
  children: ReactNode;
}

export function ToastHost({ children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      offsetTop={insets.top + spacing.xs}
      renderToast={({ message }) => <ToastMessage message={String(message)} />}
    >
      {children}
    </ToastProvider>
  );
}
