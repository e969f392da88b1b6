import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { HistoryHeader } from '../components/history/HistoryHeader';
import { ResultRow } from '../components/history/ResultRow';
import { Screen } from '../components/Screen';
import { StartWarningSheet } from '../components/StartWarningSheet';
import { StorageFaultBanner } from '../components/StorageFaultBanner';
import type { TestResult } from '../domain/result';
import { useAppSelector } from '../hooks/useAppStore';
import { useRunStart } from '../hooks/useRunStart';
import { useStorageFault } from '../hooks/useStorageFault';
import { useToday } from '../hooks/useToday';
import { selectPersonalBests, selectResultsNewestFirst } from '../store/selectors/resultSelectors';
import { selectIsKeyLoaded } from '../store/selectors/storageSelectors';
import { SCREEN_MARGIN, spacing } from '../theme';

export function HistoryScreen() {
  const hasResults = useAppSelector((state) => selectResultsNewestFirst(state).length > 0);
  return hasResults ? <ResultList /> : <EmptyHistory />;
}

function HistoryTitle() {
  const storageFaultProps = useStorageFault();
  return (
    <>
      <AppText role="heading" variant="title">
        History
      </AppText>
      <StorageFaultBanner {...storageFaultProps} />
    </>
  );
}

function ResultList() {
  const navigation = useNavigation();
  const today = useToday();
  const results = useAppSelector(selectResultsNewestFirst);
  const personalBests = useAppSelector(selectPersonalBests);

  const listRef = useRef<FlashListRef<TestResult>>(null);
  useScrollToTop(listRef);
  // Shows a newly saved result even if the list was left scrolled down.
  const latestId = results[0]?.id;
  useEffect(() => listRef.current?.scrollToTop(), [latestId]);

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <FlashList
        ref={listRef}
        data={results}
        keyExtractor={(result) => result.id}
        contentContainerStyle={styles.listContent}
        // The default would scroll to keep the old first row in place when a result is added.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <HistoryHeader resultsNewestFirst={results} today={today}>
            <HistoryTitle />
          </HistoryHeader>
        }
        renderItem={({ item: result, index }) => (
          <ResultRow
            result={result}
            isPersonalBest={personalBests[result.protocolId] === result}
            isFirst={index === 0}
            isLast={index === results.length - 1}
            onPress={() => navigation.navigate('ResultDetail', { id: result.id })}
          />
        )}
      />
    </SafeAreaView>
  );
}

function EmptyHistory() {
  const { requestTestStart, warningSheetProps } = useRunStart();
  const areResultsLoaded = useAppSelector((state) => selectIsKeyLoaded(state, 'results'));
  return (
    <Screen>
      <HistoryTitle />
      <EmptyState
        title={areResultsLoaded ? 'No tests yet' : 'Results unavailable'}
        message="Your results and your VO₂max trend will appear here."
      >
        <Button label="Start Bleep Test" icon="play" onPress={requestTestStart} />
      </EmptyState>
      <StartWarningSheet {...warningSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  listContent: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
