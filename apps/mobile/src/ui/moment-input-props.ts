export interface MomentInputProps {
  label: string;
  /** A `YYYY-MM-DD` day or an `HH:MM` time. */
  mode: "date" | "time";
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
  invalid?: boolean;
  disabled?: boolean;
}
