import { useState } from 'react';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useIntegerField } from './useIntegerField';
import { parseOptionalIntegerInput } from '../domain/integerInput';
import { AGE_RANGE_YEARS } from '../domain/profile';
import { saveProfile } from '../store/thunks/dataThunks';

export function useProfileForm(onSaved?: () => void) {
  const dispatch = useAppDispatch();
  const profile = useAppSelector((state) => state.profile);
  const [sex, setSex] = useState(profile.sex);
  const age = useIntegerField(profile.ageYears, (text) =>
    parseOptionalIntegerInput(text, AGE_RANGE_YEARS),
  );

  function submitForm() {
    age.showError();
    if (!age.parsed.isValid) return;
    dispatch(saveProfile({ ageYears: age.parsed.value, sex }));
    onSaved?.();
  }

  return { formProps: { ageFieldProps: age.fieldProps, sex, onSexChange: setSex }, submitForm };
}
