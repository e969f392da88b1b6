import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import { Badge } from '../components/Badge';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { NoteField } from '../components/result/NoteField';
import { ResultFigures } from '../components/result/ResultFigures';
import { ScoreHero } from '../components/result/ScoreHero';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { formatDate, formatDateTime, formatProtocolScore } from '../domain/format';
import type { TestResult } from '../domain/result';
import { getTargetForProtocol } from '../domain/target';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useLastDefined } from '../hooks/useLastDefined';
import { useNoteAutosave } from '../hooks/useNoteAutosave';
import type { RootStackParamList } from '../navigation/routes';
import { selectPersonalBests, selectPreviousResult } from '../store/selectors/resultSelectors';
import { resultDeleted } from '../store/slices/sharedActions';

type Props = NativeStackScreenProps<RootStackParamList, 'ResultDetail'>;

export function ResultDetailScreen({ route }: Props) {
  const { id } = route.params;
  const result = useLastDefined(useAppSelector((state) => state.results.resultsById[id]));
  return result ? <ResultDetail result={result} /> : null;
}

function ResultDetail({ result }: { result: TestResult }) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const previousResult = useAppSelector((state) => selectPreviousResult(state, result));
  const isPersonalBest = useAppSelector(selectPersonalBests)[result.protocolId] === result;
  const target = useAppSelector((state) => state.settings.target);
  const noteFieldProps = useNoteAutosave(result);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const isFromWatch = result.source === 'watch';

  function deleteResult() {
    setIsDeleteSheetOpen(false);
    dispatch(resultDeleted(result));
    closeScreen();
  }

  return (
    <Screen header={<ScreenHeader title={formatDateTime(result.startedAt)} onBack={closeScreen} />}>
      <ScoreHero result={result} target={getTargetForProtocol(target, result.protocolId)}>
        {isPersonalBest && <Badge icon="trophy" variant="highlight" text="Personal best" />}
        {isFromWatch && <Badge icon="watch-outline" text="watch" />}
      </ScoreHero>
      <ResultFigures result={result} previousResult={previousResult} />
      <NoteField {...noteFieldProps} />
      <Button
        label="Delete result"
        variant="danger"
        icon="trash-outline"
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      {isDeleteSheetOpen && (
        <BottomSheet
          title="Delete this result?"
          message={
            `${formatProtocolScore(result)} from ${formatDate(result.startedAt)} will be removed ` +
            `from this phone${isFromWatch ? ' and your watch' : ''}.`
          }
          onDismiss={() => setIsDeleteSheetOpen(false)}
        >
          <Button label="Delete" variant="danger" icon="trash-outline" onPress={deleteResult} />
        </BottomSheet>
      )}
    </Screen>
  );
}
