import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildStoredState, type StoredStateOptions } from './builders';
import { createApp } from '../../src/App';
import { createFakeServices, type FakeServices, restartProcess } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';

const FRAME_MS = 17;
const HOLD_DURATION_MS = 1000;

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Runs `action`, and then the promises, effects and animation frame that follow from it. */
export async function actAndSettle(action: () => unknown = () => {}): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

/** The whole app, with its real screens, store and engine, on fake services. */
export class RenderedApp {
  private rootElement = (<></>);

  constructor(public services: FakeServices) {}

  async launchApp(): Promise<this> {
    const App = createApp(this.services);
    this.rootElement = <App />;
    render(this.rootElement);
    await actAndSettle();
    return this;
  }

  async remountRootView(): Promise<void> {
    screen.unmount();
    render(this.rootElement);
    await actAndSettle();
  }

  async killAndRelaunch(): Promise<void> {
    this.services = restartProcess(this.services);
    screen.unmount();
    await this.launchApp();
  }

  advanceTime(durationMs: number): Promise<void> {
    return actAndSettle(() => this.services.clock.advanceTime(durationMs));
  }

  /** Presses `buttonName` and advances to the start tone. */
  async startRun(buttonName = 'Start Bleep Test', countdownSec = 5): Promise<void> {
    await pressButton(buttonName);
    const leadingSilenceMs = 500;
    const { startLatencyMs } = this.services.audio.behavior;
    await this.advanceTime(startLatencyMs + leadingSilenceMs + countdownSec * 1000);
  }

  async holdStop(): Promise<void> {
    await this.advanceTime(HOLD_DURATION_MS);
    await actAndSettle(() => fireGestureHandler(getByGestureTestId('hold-to-stop')));
  }

  /** Starts a test, and begins the hold on Stop `elapsedMs` after the start tone. */
  async runTest(elapsedMs: number): Promise<void> {
    await this.startRun();
    await this.advanceTime(elapsedMs);
    await this.holdStop();
  }

  async lockPhone(durationMs: number): Promise<void> {
    await actAndSettle(() => this.services.appState.setVisibility('background'));
    await this.advanceTime(durationMs);
    await actAndSettle(() => this.services.appState.setVisibility('active'));
  }

  getToneTypes(): string[] {
    return this.services.audio.getPlayedTones().map(({ type }) => type);
  }

  getHapticTypes(): string[] {
    return this.services.haptics.pulses.map(({ type }) => type);
  }
}

/** Launches as a user who has completed Onboarding. */
export function renderApp(
  options?: StoredStateOptions,
  configureServices?: (services: FakeServices) => void,
): Promise<RenderedApp> {
  const services = createFakeServices(buildStoredState(options));
  configureServices?.(services);
  return new RenderedApp(services).launchApp();
}

export function renderFreshInstall(): Promise<RenderedApp> {
  return new RenderedApp(createFakeServices()).launchApp();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return actAndSettle(() => fireEvent.press(getButton(name)));
}

export function doubleTapButton(name: string): Promise<void> {
  const button = getButton(name);
  return actAndSettle(() => [button, button].forEach((element) => fireEvent.press(element)));
}

export function selectOption(name: string): Promise<void> {
  return actAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export function toggleSwitch(name: string): Promise<void> {
  return actAndSettle(() => fireEvent.press(screen.getByRole('switch', { name })));
}

export function enterText(label: string, text: string): Promise<void> {
  return actAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function openTab(name: 'Home' | 'History' | 'Settings'): Promise<void> {
  return actAndSettle(() => fireEvent.press(screen.getByLabelText(`${name} tab`)));
}

export function pressSystemBack(): Promise<void> {
  const [, handleBackPress] = addBackListener.mock.lastCall;
  return actAndSettle(handleBackPress);
}

/** Returns the accessibility label of each row in History. */
export function getResultRowLabels(): string[] {
  const rows = screen.queryAllByLabelText(/^\d+ \w+ \d{4}, Level/);
  return rows.map((row) => row.props.accessibilityLabel);
}

export function moveIntervalSlider(value: number): Promise<void> {
  return actAndSettle(() => fireEvent(screen.getByLabelText('Interval'), 'valueChange', value));
}
