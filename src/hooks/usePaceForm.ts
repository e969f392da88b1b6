import { useState } from 'react';

import { useAppSelector } from './useAppStore';
import { useIntegerField } from './useIntegerField';
import { parseIntegerInput, parseOptionalIntegerInput } from '../domain/integerInput';
import {
  clampPaceInterval,
  getPaceSpeedKmh,
  LEG_COUNT_RANGE,
  LEG_METRES_RANGE,
} from '../domain/pace';
import type { PacePlan } from '../domain/runPlan';

export function usePaceForm(onSubmit: (plan: PacePlan) => void) {
  const settings = useAppSelector((state) => state.settings);
  const [intervalSec, setIntervalSec] = useState(settings.lastPaceIntervalSec);
  const legMetres = useIntegerField(settings.lastPaceLegMetres, (text) =>
    parseIntegerInput(text, LEG_METRES_RANGE),
  );
  const legCount = useIntegerField(settings.lastPaceLegCount, (text) =>
    parseOptionalIntegerInput(text, LEG_COUNT_RANGE),
  );

  function submitForm() {
    legMetres.showError();
    legCount.showError();
    if (!legMetres.parsed.isValid || !legCount.parsed.isValid) return;
    onSubmit({
      mode: 'pace',
      intervalSec,
      legMetres: legMetres.parsed.value,
      legCount: legCount.parsed.value,
    });
  }

  return {
    intervalSec,
    changeInterval: (value: number) => setIntervalSec(clampPaceInterval(value)),
    speedKmh: legMetres.parsed.isValid
      ? getPaceSpeedKmh(legMetres.parsed.value, intervalSec)
      : null,
    legMetresFieldProps: legMetres.fieldProps,
    legCountFieldProps: legCount.fieldProps,
    submitForm,
  };
}
