import { Platform } from 'react-native';

import type { WatchLink } from './watchLink';
import { requireWatchLinkModule } from '../../modules/watch-link';

/** There is no Wear OS app; docs/watch.md says why. */
const DISCONNECTED_WATCH_LINK: WatchLink = {
  sendEnvelope: () => Promise.resolve(),
  updateContext: () => Promise.resolve(),
  onMessage: () => () => undefined,
  getStatus: () => 'notConnected',
  onStatusChange: () => () => undefined,
};

export function createNativeWatchLink(): WatchLink {
  if (Platform.OS === 'android') return DISCONNECTED_WATCH_LINK;

  const nativeModule = requireWatchLinkModule();
  return {
    sendEnvelope: (envelope) => nativeModule.sendEnvelope(JSON.stringify(envelope)),
    updateContext: (context) => nativeModule.updateContext(JSON.stringify(context)),
    onMessage(listener) {
      const subscription = nativeModule.addListener('onWatchMessage', ({ json }) => listener(json));
      return () => subscription.remove();
    },
    getStatus: () => nativeModule.getStatus(),
    onStatusChange(listener) {
      const subscription = nativeModule.addListener('onWatchStatusChange', listener);
      return () => subscription.remove();
    },
  };
}
