import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { type ChoiceProps, Options } from "./choice";
import { Dialog } from "./dialog";
import { PickerButton } from "./input";
import { useSearch } from "./search";
import { Text } from "./text";

/** One of many choices, picked from a list that can be searched once it is long. */
export function Select<Value>(props: ChoiceProps<Value> & { invalid?: boolean }): ReactNode {
  const { label, options, value, disabled, invalid } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        shown={options.find((option) => option.value === value)?.label}
        icon={ChevronDown}
        invalid={invalid}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && <Choices {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function Choices<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const { found, input } = useSearch(options, (option) => option.label);
  return (
    <Dialog title={label} onClose={onClose}>
      {input}
      {found.length === 0 && <Text tone="muted">Nothing matches.</Text>}
      <Options
        label={label}
        options={found}
        value={value}
        onChange={(chosen) => {
          onClose();
          onChange(chosen);
        }}
      />
    </Dialog>
  );
}
