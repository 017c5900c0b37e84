import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { type ChoiceProps, Options } from "./choice";
import { Dialog } from "./dialog";
import { Input, PickerButton } from "./input";
import { Text } from "./text";

const SEARCH_FROM = 12;

/** One of many choices, picked from a list that can be searched once it is long. */
export function Select<Value>(props: ChoiceProps<Value> & { invalid?: boolean }): ReactNode {
  const { label, options, value, onChange, disabled, invalid } = props;
  const [search, setSearch] = useState<string | null>(null);
  const sought = search?.trim().toLowerCase() ?? "";
  const found = options.filter((option) => option.label.toLowerCase().includes(sought));
  return (
    <>
      <PickerButton
        label={label}
        shown={options.find((option) => option.value === value)?.label}
        icon={ChevronDown}
        invalid={invalid}
        disabled={disabled}
        onPress={() => setSearch("")}
      />
      {search !== null && (
        <Dialog title={label} onClose={() => setSearch(null)}>
          {options.length >= SEARCH_FROM && (
            <Input label="Search" placeholder="Search" value={search} onChangeText={setSearch} />
          )}
          {found.length === 0 && <Text tone="muted">Nothing matches.</Text>}
          <Options
            label={label}
            options={found}
            value={value}
            onChange={(chosen) => {
              setSearch(null);
              onChange(chosen);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
