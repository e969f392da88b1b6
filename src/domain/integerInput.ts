import { formatInteger } from './format';
import type { NumberRange } from './numbers';

export type ParsedInput<Value> =
  | { isValid: true; value: Value; error?: undefined }
  | { isValid: false; value?: undefined; error: string };

/** Digits, optionally grouped in thousands as the app itself writes them. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)$/;

export function parseIntegerInput(text: string, { min, max }: NumberRange): ParsedInput<number> {
  // NFKC converts the full-width digits and non-breaking spaces of some keyboards.
  const normalizedText = text.normalize('NFKC').trim();
  const value = Number(normalizedText.replace(/[, ]/g, ''));
  if (INTEGER_PATTERN.test(normalizedText) && value >= min && value <= max) {
    return { isValid: true, value };
  }
  const error = `Enter a whole number from ${formatInteger(min)} to ${formatInteger(max)}.`;
  return { isValid: false, error };
}

/** Blank text is valid and gives `null`. */
export function parseOptionalIntegerInput(
  text: string,
  range: NumberRange,
): ParsedInput<number | null> {
  return text.trim() === '' ? { isValid: true, value: null } : parseIntegerInput(text, range);
}
