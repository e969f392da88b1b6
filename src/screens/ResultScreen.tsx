import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { ButtonPair } from '../components/ButtonPair';
import { AchievementBadges } from '../components/result/AchievementBadges';
import { NoteField } from '../components/result/NoteField';
import { RecoveryBanner } from '../components/result/RecoveryBanner';
import { ResultFigures } from '../components/result/ResultFigures';
import { ScoreAdjuster } from '../components/result/ScoreAdjuster';
import { ScoreHero } from '../components/result/ScoreHero';
import { TargetOutcome } from '../components/result/TargetOutcome';
import { Screen } from '../components/Screen';
import { formatProtocolScore } from '../domain/format';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useLastDefined } from '../hooks/useLastDefined';
import { useRunStepScreen } from '../hooks/useRunStepScreen';
import { selectDraftReview } from '../store/selectors/runSelectors';
import { scoreAdjusted } from '../store/slices/draftSlice';
import { noteEdited, resultDiscarded, resultSaved } from '../store/slices/sharedActions';

export function ResultScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const review = useLastDefined(useAppSelector(selectDraftReview));
  const resultsById = useAppSelector((state) => state.results.resultsById);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const openDiscardSheet = () => setIsDiscardSheetOpen(true);
  const isSaved = review && review.draft.result.id in resultsById;
  useRunStepScreen({ onBack: openDiscardSheet, exitTab: isSaved ? 'History' : 'Home' });
  if (!review) return null;

  const { draft, isRecovered, personalBest, previousResult, target } = review;
  const { result } = draft;
  const { id } = result;

  function discardResult() {
    setIsDiscardSheetOpen(false);
    dispatch(resultDiscarded(result));
  }

  return (
    <Screen
      key={id}
      footer={
        <ButtonPair>
          <Button label="Discard" variant="neutral" onPress={openDiscardSheet} />
          <Button label="Save" onPress={() => dispatch(resultSaved(result))} />
        </ButtonPair>
      }
    >
      {isRecovered && <RecoveryBanner draft={draft} />}
      <ScoreHero result={result} target={target}>
        <AchievementBadges result={result} personalBest={personalBest} />
      </ScoreHero>
      {target && <TargetOutcome target={target} totalShuttles={result.totalShuttles} />}
      <ScoreAdjuster
        draft={draft}
        onChange={(totalShuttles) => dispatch(scoreAdjusted({ id, totalShuttles }))}
      />
      <ResultFigures
        result={result}
        previousResult={previousResult}
        onEditProfile={() => navigation.navigate('Profile')}
      />
      <NoteField value={result.note} onChangeText={(note) => dispatch(noteEdited({ id, note }))} />
      {isDiscardSheetOpen && (
        <BottomSheet
          title="Discard this result?"
          message={`${formatProtocolScore(result)} won't be saved, and you can't get it back.`}
          dismissLabel="Keep it"
          onDismiss={() => setIsDiscardSheetOpen(false)}
        >
          <Button
            label="Discard result"
            variant="danger"
            icon="trash-outline"
            onPress={discardResult}
          />
        </BottomSheet>
      )}
    </Screen>
  );
}
