export class FakeEventSource<Event = void> {
  readonly listeners = new Set<(event: Event) => void>();

  readonly addListener = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly emitEvent = (event: Event): void => {
    [...this.listeners].forEach((listener) => listener(event));
  };
}
