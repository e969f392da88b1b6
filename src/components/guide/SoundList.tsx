import { CUE_TYPES, type CueType } from '../../domain/schedule';
import { ButtonRow } from '../ButtonRow';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import type { ListRowProps } from '../ListRow';

const SOUND_ROWS: Record<CueType, Pick<ListRowProps, 'icon' | 'title' | 'description'>> = {
  tick: { icon: 'timer-outline', title: 'Tick', description: 'Get to the line' },
  start: { icon: 'walk-outline', title: 'Start', description: 'Set off' },
  bleep: { icon: 'swap-horizontal', title: 'Bleep', description: 'Turn and run back' },
  levelUp: { icon: 'trending-up', title: 'Level up', description: 'Turn and speed up' },
  finish: { icon: 'flag-outline', title: 'Finish', description: 'The run is over' },
};

interface Props {
  onPlay: (cueType: CueType) => void;
}

export function SoundList({ onPlay }: Props) {
  return (
    <ListGroup>
      {CUE_TYPES.map((cueType) => (
        <ButtonRow
          key={cueType}
          {...SOUND_ROWS[cueType]}
          accessory={<Icon name="play-circle" color="primary" size={34} />}
          onPress={() => onPlay(cueType)}
        />
      ))}
    </ListGroup>
  );
}
