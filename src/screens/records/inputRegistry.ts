import type { TextInput } from 'react-native';

/** The text inputs of a form by field name, in the order in which they mounted. */
export interface InputRegistry {
  registerInput(name: string, input: TextInput | null): void;
  focusFirstInput(isMatch: (name: string) => boolean): void;
  focusNextInput(currentName: string): void;
}

export function createInputRegistry(): InputRegistry {
  const inputs = new Map<string, TextInput | null>();
  return {
    registerInput(name, input) {
      inputs.set(name, input);
    },
    focusFirstInput(isMatch) {
      [...inputs].find(([name]) => isMatch(name))?.[1]?.focus();
    },
    focusNextInput(currentName) {
      const currentIndex = [...inputs.keys()].indexOf(currentName);
      const nextInput = [...inputs.values()][currentIndex + 1];
      if (nextInput) nextInput.focus();
      else inputs.get(currentName)?.blur();
    },
  };
}
