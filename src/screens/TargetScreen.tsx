import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ButtonPair } from '../components/ButtonPair';
import { Card } from '../components/Card';
import { ProtocolPicker } from '../components/ProtocolPicker';
import { ResultHero } from '../components/result/ResultHero';
import { ScorePicker } from '../components/ScorePicker';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { formatScore, formatTargetGap } from '../domain/format';
import { countShuttles, LEVEL_TABLES } from '../domain/protocol';
import { getTargetShuttles } from '../domain/target';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useTargetForm } from '../hooks/useTargetForm';

export function TargetScreen() {
  const closeScreen = useCloseScreen();
  const form = useTargetForm(closeScreen);
  const { target } = form;
  const levels = LEVEL_TABLES[target.protocolId];

  return (
    <Screen
      header={<ScreenHeader title="Target" onBack={closeScreen} />}
      footer={
        <ButtonPair>
          {form.canRemove && (
            <Button label="Remove" variant="neutral" onPress={form.removeTarget} />
          )}
          <Button label="Save" onPress={form.saveTarget} />
        </ButtonPair>
      }
    >
      <ResultHero
        value={formatScore(target)}
        caption={formatTargetGap(target, form.personalBests)}
        color="highlight"
      />
      <Card>
        <ScorePicker
          levels={levels}
          totalShuttles={getTargetShuttles(target)}
          maxShuttles={countShuttles(levels)}
          onChange={form.changeShuttles}
        />
      </Card>
      <ProtocolPicker value={target.protocolId} onChange={form.changeProtocol} />
      <Banner
        icon="information-circle"
        title="Check which speeds your assessor uses"
        message="Saving also sets them for your next test."
      />
    </Screen>
  );
}
