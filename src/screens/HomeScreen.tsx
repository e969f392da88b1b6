import { useNavigation } from '@react-navigation/native';

import { Button } from '../components/Button';
import { GuideCard } from '../components/home/GuideCard';
import { HomeHeader } from '../components/home/HomeHeader';
import { LatestResultCard } from '../components/home/LatestResultCard';
import { TargetCard } from '../components/home/TargetCard';
import { Screen } from '../components/Screen';
import { StartWarningSheet } from '../components/StartWarningSheet';
import { StatRow } from '../components/StatRow';
import { StorageFaultBanner } from '../components/StorageFaultBanner';
import { formatInteger, formatScore } from '../domain/format';
import { useAppSelector } from '../hooks/useAppStore';
import { useRunStart } from '../hooks/useRunStart';
import { useStorageFault } from '../hooks/useStorageFault';
import { selectPersonalBests, selectResultsNewestFirst } from '../store/selectors/resultSelectors';
import { selectIsKeyLoaded } from '../store/selectors/storageSelectors';

export function HomeScreen() {
  const navigation = useNavigation();
  const { requestTestStart, warningSheetProps } = useRunStart();
  const storageFaultProps = useStorageFault();
  const { protocolId, target } = useAppSelector((state) => state.settings);
  const results = useAppSelector(selectResultsNewestFirst);
  const personalBests = useAppSelector(selectPersonalBests);
  const areResultsLoaded = useAppSelector((state) => selectIsKeyLoaded(state, 'results'));
  const [latest, previous] = results;
  const best = personalBests[protocolId];
  const openGuide = () => navigation.navigate('Guide');

  return (
    <Screen
      footer={
        <>
          <Button label="Start Bleep Test" icon="play" onPress={requestTestStart} />
          <Button
            label="Free Pace"
            variant="neutral"
            icon="speedometer-outline"
            iconColor="secondary"
            onPress={() => navigation.navigate('FreePace')}
          />
        </>
      }
    >
      <HomeHeader protocolId={protocolId} onOpenGuide={openGuide} />
      <StorageFaultBanner {...storageFaultProps} />
      {(latest || areResultsLoaded) && (
        <LatestResultCard result={latest} previousResult={previous} target={target} />
      )}
      {latest ? (
        <StatRow
          stats={[
            {
              value: formatScore(latest),
              label: latest.protocolId === 'ncf' ? 'Latest NCF' : 'Latest score',
            },
            {
              value: best ? formatScore(best) : '—',
              label: protocolId === 'ncf' ? 'NCF best' : 'Personal best',
            },
            { value: formatInteger(results.length), label: previous ? 'Tests' : 'Test' },
          ]}
        />
      ) : (
        <GuideCard onPress={openGuide} />
      )}
      {(latest || target) && (
        <TargetCard
          target={target}
          personalBests={personalBests}
          selectedProtocolId={protocolId}
          onPress={() => navigation.navigate('Target')}
        />
      )}
      <StartWarningSheet {...warningSheetProps} />
    </Screen>
  );
}
