import { createWidgetSnapshot } from '../../domain/widgetSnapshot';
import type { RootState } from '../rootReducer';
import { selectResultsNewestFirst } from '../selectors/resultSelectors';
import { selectIsKeyLoaded } from '../selectors/storageSelectors';
import type { StartListening } from '../types';

/** While the results are unread, the widget keeps its last snapshot. */
function selectLoadedResults(state: RootState) {
  return selectIsKeyLoaded(state, 'results') ? state.results.resultsById : null;
}

export function addWidgetListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectLoadedResults(state) !== selectLoadedResults(previousState),
    effect: (_action, { getState, extra }) =>
      extra.services.widget.setSnapshot(createWidgetSnapshot(selectResultsNewestFirst(getState()))),
  });
}
