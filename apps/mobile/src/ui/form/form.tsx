import type { ReactNode } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { Button } from "../button";
import { goBack } from "../go-back";
import { Column } from "../layout";
import { Notice } from "../notice";
import { Screen, type ScreenProps } from "../screen";
import { SubmitContext } from "./submit-context";
import { useDiscardGuard } from "./use-discard-guard";
import { type FormOf, type Submission, useSubmit } from "./use-form";

interface FormProps<Values extends FieldValues> {
  form: FormOf<Values>;
  /** Rejects if the save failed, as a write's `submit` does. */
  onSubmit: (values: Values) => unknown;
  submitLabel?: string;
  destructive?: boolean;
  /** It saves on the device, so it works offline. */
  local?: boolean;
  children: ReactNode;
}

type SaveProps = Submission & Pick<FormProps<FieldValues>, "submitLabel" | "destructive" | "local">;

function Save({
  submit,
  busy,
  failure,
  submitLabel = "Save",
  destructive,
  local,
}: SaveProps): ReactNode {
  return (
    <>
      {failure && <Notice kind="error" message={failure} />}
      <Button
        label={submitLabel}
        variant={destructive ? "danger" : "primary"}
        busy={busy}
        writes={!local}
        onPress={submit}
      />
    </>
  );
}

/** Fields and their button, inside a screen or a dialog. */
export function Form<Values extends FieldValues>({
  form,
  onSubmit,
  children,
  ...save
}: FormProps<Values>): ReactNode {
  const submission = useSubmit(form, onSubmit);
  return (
    <Column gap="lg">
      <SubmitContext value={submission.submit}>{children}</SubmitContext>
      <Save {...save} {...submission} />
    </Column>
  );
}

interface FormScreenProps<Values extends FieldValues>
  extends FormProps<Values>, Omit<ScreenProps, "footer"> {
  /** Runs after a save, in place of going back. */
  onSaved?: () => void;
}

/** A screen that is one form: Save stays in view, and leaving with changes asks first. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactNode {
  const { form, onSubmit, onSaved, submitLabel, destructive, local, children, ...screen } = props;
  const leave = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const submission = useSubmit(form, async (values) => {
    await onSubmit(values);
    form.reset(form.getValues());
    leave(onSaved ?? (() => goBack(screen.back || undefined)));
  });
  return (
    <Screen {...screen} footer={<Save {...{ submitLabel, destructive, local }} {...submission} />}>
      <SubmitContext value={submission.submit}>{children}</SubmitContext>
    </Screen>
  );
}
