import { useState } from 'react';

import type { ParsedNumber } from '@/utils/parseNumber';

interface SettingInputOptions<Input> {
  savedValue: number;
  format: (value: number) => Input;
  parse: (input: Input) => ParsedNumber;
  /** Returns whether the write succeeded. */
  save: (value: number) => boolean;
}

interface SettingInput<Input> {
  input: Input;
  /** Undefined while the input is what is saved. */
  problem: string | undefined;
  changeInput: (input: Input) => void;
  finishEditing: () => void;
}

/**
 * A numeric setting that saves on every valid keystroke. Invalid input restores the value from
 * before the edit, so typing "50" into a field that ends at 45 does not leave 5 behind.
 */
export function useSettingInput<Input>(options: SettingInputOptions<Input>): SettingInput<Input> {
  const { savedValue, format, parse, save } = options;
  const [edit, setEdit] = useState<{
    input: Input;
    originalValue: number;
    problem?: string;
  } | null>(null);

  function changeInput(input: Input): void {
    const originalValue = edit?.originalValue ?? savedValue;
    const parsed = parse(input);
    const value = parsed.ok ? parsed.value : originalValue;
    const isSaved = value === savedValue || save(value);
    const saveProblem = isSaved ? undefined : 'Not saved';
    setEdit({ input, originalValue, problem: parsed.ok ? saveProblem : parsed.errorMessage });
  }

  return {
    input: edit?.input ?? format(savedValue),
    problem: edit?.problem,
    changeInput,
    finishEditing: () => setEdit((current) => (current?.problem ? current : null)),
  };
}
