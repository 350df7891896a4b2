/** About what fits one line of a field on a small phone. */
const SINGLE_LINE_LENGTH = 28;

export function needsSeveralLines(text: string): boolean {
  return text.length > SINGLE_LINE_LENGTH || text.includes('\n');
}

/** Returns the props of a locked text field that shows all of `text`. */
export function getReadOnlyProps(text: string) {
  return { readOnly: true, placeholder: '–', multiline: needsSeveralLines(text), scrollEnabled: false };
}
