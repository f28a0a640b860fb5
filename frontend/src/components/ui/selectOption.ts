export type SelectOption<Value extends string> = {
  value: Value;
  label: string;
  description?: string;
};

/** The props that every single-choice control shares. */
export type SelectProps<Value extends string> = {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Returns the label of the selected option, or undefined when none is selected. */
export function findOptionLabel<Value extends string>({
  options,
  value,
}: SelectProps<Value>): string | undefined {
  return options.find((option) => option.value === value)?.label;
}
