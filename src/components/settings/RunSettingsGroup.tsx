import { COUNTDOWN_OPTIONS_SEC, type Settings } from '../../domain/settings';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';

const COUNTDOWN_OPTIONS = COUNTDOWN_OPTIONS_SEC.map((value) => ({ value, label: `${value} s` }));

interface Props {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function RunSettingsGroup({ settings, onChange }: Props) {
  return (
    <ListGroup>
      <ListRow icon="timer-outline" title="Countdown">
        <SegmentedControl
          label="Countdown"
          options={COUNTDOWN_OPTIONS}
          value={settings.countdownSec}
          onChange={(countdownSec) => onChange({ countdownSec })}
          isInCard
        />
      </ListRow>
      <SwitchRow
        icon="volume-high-outline"
        title="Sound"
        isOn={settings.soundOn}
        onChange={(soundOn) => onChange({ soundOn })}
      />
      <SwitchRow
        icon="phone-portrait-outline"
        title="Haptics"
        isOn={settings.hapticsOn}
        onChange={(hapticsOn) => onChange({ hapticsOn })}
      />
      <SwitchRow
        icon="megaphone-outline"
        title="Spoken levels"
        isOn={settings.spokenLevels}
        onChange={(spokenLevels) => onChange({ spokenLevels })}
        disabled={!settings.soundOn}
      />
    </ListGroup>
  );
}
