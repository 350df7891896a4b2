import { z } from 'zod';

export type NumberInputError = 'notANumber' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

/** `value` is null for empty input. */
export type NumberInputResult = { value: number | null; error?: undefined } | { error: NumberInputError };

export interface NumberInputRule {
  maxDecimals: 0 | 1 | 2;
  maxValue: number;
}

const IGNORED_CHARACTERS = /[\s'’]|(km|ct)\s*$/gi;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,](\d*))?$/;
const PLAIN_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/**
 * Parses a non-negative number in German or English notation, such as `48.809`, `48 809`, `0,5` or `1.234,5`.
 * `1.234` is 1234 in an integer field, and ambiguous in a field that takes decimals.
 */
export function parseNumberInput(input: string, rule: NumberInputRule): NumberInputResult {
  const text = input.replace(IGNORED_CHARACTERS, '');
  if (text === '') return input.trim() === '' ? { value: null } : { error: 'notANumber' };
  if (/^[-−–]/.test(text)) return { error: 'negative' };

  const groupSeparator = GROUPED_NUMBER.exec(text)?.[1];
  if (groupSeparator && rule.maxDecimals > 0 && /^\d+[.,]\d{3}$/.test(text)) return { error: 'ambiguous' };

  const match = PLAIN_NUMBER.exec(groupSeparator ? text.replaceAll(groupSeparator, '') : text);
  if (!match) return { error: 'notANumber' };
  const [, integerDigits, decimalDigits = ''] = match;
  if (decimalDigits.replace(/0+$/, '').length > rule.maxDecimals) return { error: 'tooManyDecimals' };

  const value = Number(`0${integerDigits}.${decimalDigits}`);
  return value > rule.maxValue ? { error: 'tooLarge' } : { value };
}

/** Parses a form field with `parseNumberInput`. The message of its issue is `getMessage(error)`, by default the code. */
export function createNumberSchema(rule: NumberInputRule, getMessage = (error: NumberInputError): string => error) {
  return z.string().transform((text, context) => {
    const result = parseNumberInput(text, rule);
    if (result.error === undefined) return result.value;
    context.addIssue(getMessage(result.error));
    return z.NEVER;
  });
}
