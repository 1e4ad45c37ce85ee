import type { ReactNode } from 'react';

type TriggerProps = {
  /** The accessible name, and the title of the picker. */
  label: string;
  /** Static content that represents the control. */
  children: ReactNode;
  isDisabled?: boolean;
  className?: string;
};

export type SelectOption<Value extends string = string> = { value: Value; label: string };

export type SelectTriggerProps<Value extends string> = TriggerProps & {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the placeholder selectable, and is called when the user selects it. */
  onClear?: () => void;
  /** Defaults to "Choose". */
  placeholder?: string;
};

/** Every date is a calendar date in the format `YYYY-MM-DD`. */
export type DateTriggerProps = TriggerProps & {
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Lets the user remove the date. */
  onClear?: () => void;
  minimumDate?: string;
  maximumDate?: string;
};
