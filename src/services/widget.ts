import { Linking } from 'react-native';

import { HomeWidgetModule } from '../../modules/home-widget';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface Widget {
  setSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Reports taps while the app is running. A tap that launches the app opens Home by default. */
  onTap(listener: () => void): () => void;
}

const WIDGET_URL = 'turnline://home';

export function createWidget(): Widget {
  return {
    setSnapshot: (snapshot) => HomeWidgetModule.setSnapshot(JSON.stringify(snapshot)),
    onTap(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (url === WIDGET_URL) listener();
      });
      return () => subscription.remove();
    },
  };
}
