export interface SelectionOption<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
