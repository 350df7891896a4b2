import { LIMITS } from './limits';
import { parseNumberInput, type NumberInputError, type NumberInputRule } from './numberInput';

export const RATE_INPUT_RULE: NumberInputRule = { maxDecimals: 0, maxValue: LIMITS.rateCentPerKm };

type RateInputResult = { value: number; error?: undefined } | { error: NumberInputError | 'required' | 'wholeCents' };

/** Parses a rate in cents per km. `wholeCents` usually means that the user typed euros, such as `0,30`. */
export function parseRateInput(input: string): RateInputResult {
  const result = parseNumberInput(input, RATE_INPUT_RULE);
  if (result.error) return { error: result.error === 'tooManyDecimals' ? 'wholeCents' : result.error };
  return result.value === null ? { error: 'required' } : { value: result.value };
}
