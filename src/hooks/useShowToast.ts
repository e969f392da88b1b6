import { useCallback, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

/** Returns a function that shows a message, unless the same one is still visible. */
export function useShowToast(): (message: string) => void {
  const toast = useToast();
  const visibleMessages = useRef(new Set<string>());

  return useCallback(
    (message) => {
      const messages = visibleMessages.current;
      // The library's context is an empty object until its provider has mounted.
      if (!('show' in toast) || messages.has(message)) return;
      messages.add(message);
      toast.show(message, { onClose: () => messages.delete(message) });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [toast],
  );
}
