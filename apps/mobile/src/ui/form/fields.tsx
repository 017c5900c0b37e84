// Controls that are bound to a form: each takes `form`, `name` and `label`.
import { WEEKDAYS } from "@daybake/core/days";
import X from "lucide-react-native/icons/x";
import { type ReactNode, use } from "react";
import { type FieldValues, type Path, useController } from "react-hook-form";
import { Platform } from "react-native";
import { IconButton } from "../button";
import { Chips, type Option, Options, Segmented } from "../choice";
import { formatWeekday } from "../format";
import { Input, type InputProps } from "../input";
import { Column, Inline } from "../layout";
import { MomentInput } from "../moment-input";
import { MoneyInput, NumberInput } from "../number-input";
import { Select } from "../select";
import { Stepper, type StepperProps } from "../stepper";
import { Toggle } from "../toggle";
import { Field } from "./field";
import { SubmitContext } from "./submit-context";
import type { FormOf } from "./use-form";

interface Bound<Values extends FieldValues> {
  form: FormOf<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  disabled?: boolean;
}

function useBinding<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  disabled,
}: Bound<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref } = field;
  const submit = use(SubmitContext);
  const error = fieldState.error?.message;
  const invalid = error !== undefined;
  // On a phone the return key puts the keyboard away; saving by it would come as a surprise.
  const onSubmitEditing = Platform.OS === "web" ? () => submit?.() : undefined;
  return {
    frame: { label, hint, error },
    control: { label, value, onChange, disabled },
    typed: { label, ref, onBlur, invalid, editable: !disabled, onSubmitEditing },
    invalid,
  };
}

type Typing = Pick<
  InputProps,
  | "placeholder"
  | "autoFocus"
  | "autoCapitalize"
  | "autoComplete"
  | "inputMode"
  | "maxLength"
  | "multiline"
>;

const EMAIL = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "email",
} as const;

export function TextField<Values extends FieldValues>(
  props: Bound<Values> & Typing & { email?: boolean },
): ReactNode {
  const { form, name, label, hint, disabled, email, ...typing } = props;
  const { frame, control, typed } = useBinding({ form, name, label, hint, disabled });
  return (
    <Field {...frame}>
      <Input
        {...typed}
        {...(email && EMAIL)}
        {...(typing.multiline && { onSubmitEditing: undefined })}
        {...typing}
        value={control.value ?? ""}
        onChangeText={control.onChange}
      />
    </Field>
  );
}

/** Holds `null` while it is empty, so an optional number's schema is `.nullable()`. */
export function NumberField<Values extends FieldValues>(
  props: Bound<Values> & { decimal?: boolean; placeholder?: string },
): ReactNode {
  const { frame, control, typed } = useBinding(props);
  return (
    <Field {...frame}>
      <NumberInput
        {...typed}
        placeholder={props.placeholder}
        decimals={props.decimal ? 0 : undefined}
        value={control.value}
        onChange={control.onChange}
      />
    </Field>
  );
}

export function MoneyField<Values extends FieldValues>(
  props: Bound<Values> & { currency: string; placeholder?: string },
): ReactNode {
  const { currency, placeholder } = props;
  const { frame, control, typed } = useBinding({ ...props, label: `${props.label} (${currency})` });
  return (
    <Field {...frame}>
      <MoneyInput
        {...typed}
        {...{ placeholder, currency }}
        value={control.value}
        onChange={control.onChange}
      />
    </Field>
  );
}

interface MomentFieldProps<Values extends FieldValues> extends Bound<Values> {
  min?: string;
  max?: string;
  /** Offers to set it back to `null`. */
  clearable?: boolean;
  /** The value is `MM-DD`, and is picked as a date in this year. */
  inYear?: string;
}

function MomentField<Values extends FieldValues>(
  props: MomentFieldProps<Values> & { mode: "date" | "time" },
): ReactNode {
  const { mode, min, max, clearable, inYear } = props;
  const { frame, control, invalid } = useBinding(props);
  const yearly = inYear && {
    value: control.value && `${inYear}-${control.value}`.replace("-02-29", "-02-28"),
    onChange: (date: string | null) => control.onChange(date && date.slice(5)),
  };
  return (
    <Field {...frame}>
      <Inline gap="none">
        <Column grow>
          <MomentInput {...control} {...yearly} {...{ mode, min, max, invalid }} />
        </Column>
        {clearable && control.value && (
          <IconButton
            label={`Clear ${props.label}`}
            icon={X}
            onPress={() => control.onChange(null)}
          />
        )}
      </Inline>
    </Field>
  );
}

export function DateField<Values extends FieldValues>(props: MomentFieldProps<Values>): ReactNode {
  return <MomentField {...props} mode="date" />;
}

export function TimeField<Values extends FieldValues>(props: MomentFieldProps<Values>): ReactNode {
  return <MomentField {...props} mode="time" />;
}

type Choosing<Values extends FieldValues> = Bound<Values> & { options: readonly Option<unknown>[] };

/** Side by side, or as rows where the options have a `detail`. */
export function ChoiceField<Values extends FieldValues>(props: Choosing<Values>): ReactNode {
  const { frame, control } = useBinding(props);
  const Choice = props.options.some((option) => option.detail) ? Options : Segmented;
  return (
    <Field {...frame}>
      <Choice {...control} options={props.options} />
    </Field>
  );
}

export function SelectField<Values extends FieldValues>(props: Choosing<Values>): ReactNode {
  const { frame, control, invalid } = useBinding(props);
  return (
    <Field {...frame}>
      <Select {...control} invalid={invalid} options={props.options} />
    </Field>
  );
}

export function WeekdaysField<Values extends FieldValues>(props: Bound<Values>): ReactNode {
  const { frame, control } = useBinding(props);
  const options = WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, "short") }));
  return (
    <Field {...frame}>
      <Chips {...control} value={control.value ?? []} options={options} />
    </Field>
  );
}

export function StepperField<Values extends FieldValues>(
  props: Bound<Values> & Pick<StepperProps, "step" | "min" | "max">,
): ReactNode {
  const { frame, control } = useBinding(props);
  return (
    <Field {...frame}>
      <Stepper {...control} step={props.step} min={props.min} max={props.max} />
    </Field>
  );
}

export function ToggleField<Values extends FieldValues>(props: Bound<Values>): ReactNode {
  const { frame, control } = useBinding(props);
  return <Toggle {...control} value={Boolean(control.value)} detail={frame.error ?? frame.hint} />;
}
