import { useState } from 'react';

import type { ParsedInput } from '../domain/integerInput';

/** Holds the text as typed. Its error appears only when editing ends or the form is submitted. */
export function useIntegerField<Value extends number | null>(
  initialValue: Value,
  parseInput: (text: string) => ParsedInput<Value>,
) {
  const [text, setText] = useState(initialValue === null ? '' : String(initialValue));
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const parsed = parseInput(text);
  const showError = () => setIsErrorVisible(!parsed.isValid);

  return {
    parsed,
    showError,
    fieldProps: {
      value: text,
      error: isErrorVisible ? parsed.error : undefined,
      onChangeText: setText,
      onEndEditing: showError,
    },
  };
}
