import { Banner } from '../Banner';

export function AudioInterruptionBanner() {
  return (
    <Banner
      icon="volume-mute"
      title="Sound isn't playing"
      message="Keep the screen on, and turn when you feel a vibration."
    />
  );
}
