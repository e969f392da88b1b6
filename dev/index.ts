import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './createPreviewServices';
import { SCENARIOS } from './scenarios';

async function startPreview() {
  const scenarioName = new URLSearchParams(location.search).get('scenario');
  const createOverrides = scenarioName === null ? () => ({}) : SCENARIOS[scenarioName];
  if (!createOverrides) {
    const names = Object.keys(SCENARIOS).join(', ');
    document.body.textContent = `scenario must be one of ${names}; received ${scenarioName}`;
    return;
  }

  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  // Skia reads CanvasKit when it is first imported, and the dev server cannot serve import() here.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { createApp } = require('../src/App') as typeof import('../src/App');
  const services = createPreviewServices();
  registerRootComponent(createApp({ ...services, ...createOverrides(services) }));
}

void startPreview();
