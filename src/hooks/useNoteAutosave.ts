import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';
import type { TestResult } from '../domain/result';
import { noteEdited } from '../store/slices/sharedActions';

const AUTOSAVE_DELAY_MS = 500;

/** Saves a note when typing pauses or the user leaves, since a save rewrites every result. */
export function useNoteAutosave({ id, note: savedNote }: TestResult) {
  const dispatch = useAppDispatch();
  const { appState } = useServices();
  const [note, setNote] = useState(savedNote);

  const saveNote = useEffectEvent(() => {
    if (note !== savedNote) dispatch(noteEdited({ id, note }));
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => saveNote(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [note]);

  useEffect(() => {
    const unsubscribe = appState.onChange(() => saveNote());
    return () => {
      unsubscribe();
      saveNote();
    };
  }, [appState]);

  return { value: note, onChangeText: setNote };
}
