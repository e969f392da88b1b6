import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { NativeModule } from 'expo';
import { Platform } from 'react-native';

import { createNativeWatchLink } from './nativeWatchLink';
import * as watchLinkBinding from '../../modules/watch-link';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { SyncEnvelope, WatchContext } from '../domain/watchMessages';

const ACK: SyncEnvelope = { type: 'ack', id: '6f1c2b9e-4d3a-4b7c-9e21-0a5d8c7f3e14' };
const CONTEXT: WatchContext = {
  version: 1,
  profile: { ageYears: null, sex: 'unspecified' },
  settings: DEFAULT_SETTINGS,
  latestVo2: null,
  latestDate: null,
  deletedAllAt: null,
};

class FakeWatchLinkModule extends NativeModule<watchLinkBinding.WatchLinkEvents> {
  getStatus = () => 'appNotInstalled' as const;
  sendEnvelope = jest.fn((_json: string) => Promise.resolve());
  updateContext = jest.fn((_json: string) => Promise.resolve());
}

function createLinkWithFakeModule() {
  const nativeModule = new FakeWatchLinkModule();
  jest.spyOn(watchLinkBinding, 'requireWatchLinkModule').mockReturnValue(nativeModule);
  return { nativeModule, watchLink: createNativeWatchLink() };
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('createNativeWatchLink on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('throws when the native module is not linked', () => {
    expect(createNativeWatchLink).toThrow("Cannot find native module 'WatchLink'");
  });

  it('sends an envelope as JSON', async () => {
    const { nativeModule, watchLink } = createLinkWithFakeModule();

    await watchLink.sendEnvelope(ACK);

    expect(nativeModule.sendEnvelope.mock.calls).toEqual([[JSON.stringify(ACK)]]);
  });

  it('sends the context as JSON', async () => {
    const { nativeModule, watchLink } = createLinkWithFakeModule();

    await watchLink.updateContext(CONTEXT);

    expect(nativeModule.updateContext.mock.calls).toEqual([[JSON.stringify(CONTEXT)]]);
  });

  it("returns the native module's status", () => {
    expect(createLinkWithFakeModule().watchLink.getStatus()).toBe('appNotInstalled');
  });

  it('delivers messages until the listener unsubscribes', () => {
    const { nativeModule, watchLink } = createLinkWithFakeModule();
    const listener = jest.fn();
    const unsubscribe = watchLink.onMessage(listener);

    nativeModule.emit('onWatchMessage', { json: 'first' });
    unsubscribe();
    nativeModule.emit('onWatchMessage', { json: 'second' });

    expect(listener.mock.calls).toEqual([['first']]);
  });

  it('reports status changes until the listener unsubscribes', () => {
    const { nativeModule, watchLink } = createLinkWithFakeModule();
    const listener = jest.fn();
    const unsubscribe = watchLink.onStatusChange(listener);

    nativeModule.emit('onWatchStatusChange');
    unsubscribe();
    nativeModule.emit('onWatchStatusChange');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('createNativeWatchLink on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('is notConnected without requiring the native module', () => {
    expect(createNativeWatchLink().getStatus()).toBe('notConnected');
  });

  it('sends nothing', async () => {
    const { nativeModule, watchLink } = createLinkWithFakeModule();

    await watchLink.sendEnvelope(ACK);
    await watchLink.updateContext(CONTEXT);

    expect(nativeModule.sendEnvelope).not.toHaveBeenCalled();
    expect(nativeModule.updateContext).not.toHaveBeenCalled();
  });
});
