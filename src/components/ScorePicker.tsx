import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';
import { Stepper } from './Stepper';
import { getScore, type LevelTable, moveToLevel } from '../domain/protocol';

interface Props {
  levels: LevelTable;
  totalShuttles: number;
  maxShuttles: number;
  onChange: (totalShuttles: number) => void;
}

/** Offers only scores that exist: stepping the shuttle past a level's end enters the next level. */
export function ScorePicker({ levels, totalShuttles, maxShuttles, onChange }: Props) {
  const { level, shuttle } = getScore(levels, totalShuttles);
  const changeLevel = (nextLevel: number) =>
    onChange(Math.min(moveToLevel(levels, totalShuttles, nextLevel), maxShuttles));

  return (
    <>
      <Row justify="space-between">
        <AppText>Level</AppText>
        <Stepper
          valueName="level"
          value={level}
          range={{ min: 1, max: getScore(levels, maxShuttles).level }}
          onChange={changeLevel}
        >
          <StepperValue value={level} />
        </Stepper>
      </Row>
      <Row justify="space-between">
        <AppText>Shuttle</AppText>
        <Stepper
          valueName="shuttle"
          value={totalShuttles}
          range={{ min: 1, max: maxShuttles }}
          onChange={onChange}
        >
          <StepperValue value={shuttle} />
        </Stepper>
      </Row>
    </>
  );
}

function StepperValue({ value }: { value: number }) {
  return (
    <AppText variant="heading" align="center" aria-live="polite" style={styles.value}>
      {value}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 60 },
});
