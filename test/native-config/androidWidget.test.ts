import { describe, expect, it } from '@jest/globals';
import { XML } from 'expo/config-plugins';
import path from 'node:path';

import { findCaptures, listFiles, readFiles } from './sourceFiles';

const SOURCE_DIRECTORY = 'modules/home-widget/android/src/main';

/** Maps res/drawable-nodpi/preview.png to drawable/preview. */
function getResourceName(filePath: string): string {
  const { dir, name } = path.parse(filePath);
  const [resourceType] = path.basename(dir).split('-');
  return `${resourceType}/${name}`;
}

describe('Android widget', () => {
  it('registers a provider that is not exported', async () => {
    const manifest = await XML.parseXMLAsync(readFiles(SOURCE_DIRECTORY, 'AndroidManifest.xml'));
    const expectedReceiver = {
      $: { 'android:exported': 'false' },
      'intent-filter': [
        { action: [{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } }] },
      ],
      'meta-data': [{ $: { 'android:name': 'android.appwidget.provider' } }],
    };

    expect(manifest).toMatchObject({
      manifest: { application: [{ receiver: [expectedReceiver] }] },
    });
  });

  it.each(['initialLayout', 'previewImage', 'previewLayout'])('declares %s', async (attribute) => {
    const info = await XML.parseXMLAsync(readFiles(SOURCE_DIRECTORY, 'home_widget_info.xml'));

    expect(info).toHaveProperty(['appwidget-provider', '$', `android:${attribute}`]);
  });

  it('defines exactly the resources that its Kotlin and XML reference', () => {
    const xml = readFiles(SOURCE_DIRECTORY, '.xml');
    const resourceDirectory = path.join(SOURCE_DIRECTORY, 'res');
    const definedResources = [
      ...listFiles(resourceDirectory, '.xml').map(getResourceName),
      ...listFiles(resourceDirectory, '.png').map(getResourceName),
      ...findCaptures(xml, /<(color|string|style) name="(\w+)"/g),
      ...findCaptures(xml, /@\+(id)\/(\w+)/g),
    ].filter((name) => !name.startsWith('values/'));
    const referencedResources = [
      ...findCaptures(xml, /@(\w+)\/(\w+)/g),
      ...findCaptures(readFiles(SOURCE_DIRECTORY, '.kt'), /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ];

    expect(new Set(definedResources)).toEqual(new Set(referencedResources));
  });
});
