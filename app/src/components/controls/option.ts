export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a picker. It is searched too. */
  caption?: string;
}
