import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { profileSaved } from './profileSlice';
import {
  allDataDeleted,
  noteEdited,
  resultDeleted,
  resultDiscarded,
  resultSaved,
} from './sharedActions';
import { adjustDraftScore, applyProfileToDraft, type Draft } from '../../domain/draft';
import { EMPTY_STORED_STATE, type StoredDrafts } from '../../domain/storedState';

function updateDraft(state: StoredDrafts, id: string, update: (draft: Draft) => Draft): void {
  const index = state.drafts.findIndex((draft) => draft.result.id === id);
  const draft = state.drafts[index];
  if (draft) state.drafts[index] = update(draft);
}

function removeDraft(state: StoredDrafts, id: string): void {
  const index = state.drafts.findIndex((draft) => draft.result.id === id);
  if (index !== -1) state.drafts.splice(index, 1);
}

/** Holds a list, because several tests can be run while the results key cannot be written. */
export const draftSlice = createSlice({
  name: 'draft',
  initialState: EMPTY_STORED_STATE.draft,
  reducers: {
    draftRecorded(state, { payload: draft }: PayloadAction<Draft>) {
      removeDraft(state, draft.result.id);
      state.drafts.push(draft);
    },
    draftRemoved(state, action: PayloadAction<{ id: string }>) {
      removeDraft(state, action.payload.id);
    },
    scoreAdjusted(state, action: PayloadAction<{ id: string; totalShuttles: number }>) {
      const { id, totalShuttles } = action.payload;
      updateDraft(state, id, (draft) => adjustDraftScore(draft, totalShuttles));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(noteEdited, (state, { payload: { id, note } }) => {
        updateDraft(state, id, (draft) => ({ ...draft, result: { ...draft.result, note } }));
      })
      .addCase(profileSaved, (state, { payload: profile }) => {
        for (const { status, result } of state.drafts) {
          if (status === 'saved') continue;
          updateDraft(state, result.id, (draft) => applyProfileToDraft(draft, profile));
        }
      })
      .addCase(resultSaved, (state, { payload: result }) => {
        updateDraft(state, result.id, (draft) => ({ ...draft, status: 'saved', result }));
      })
      .addCase(allDataDeleted, () => EMPTY_STORED_STATE.draft)
      .addMatcher(isAnyOf(resultDiscarded, resultDeleted), (state, { payload: result }) => {
        removeDraft(state, result.id);
      }),
});

export const { draftRecorded, draftRemoved, scoreAdjusted } = draftSlice.actions;
