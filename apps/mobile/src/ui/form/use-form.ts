import { yupResolver } from "@hookform/resolvers/yup";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm as useHookForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import type * as yup from "yup";
import { Refusal } from "@daybake/core/refusal";
import { messageOf } from "@/platform/failure";

export type FormOf<Values extends FieldValues> = UseFormReturn<Values>;

/** A form that is checked by one of core's schemas, the same that the route uses. */
export function useForm<Schema extends yup.AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<yup.InferType<Schema>>,
): FormOf<yup.InferType<Schema>> {
  return useHookForm<yup.InferType<Schema>>({ resolver: yupResolver(schema), defaultValues });
}

export interface Submission {
  submit: () => Promise<void>;
  busy: boolean;
  /** A failure that belongs to no field on the screen. */
  failure: string | undefined;
}

/** Validates and saves. A refusal that names a field appears beside it, and nothing typed is lost. */
export function useSubmit<Values extends FieldValues>(
  form: FormOf<Values>,
  save: (values: Values) => unknown,
): Submission {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const isShown = (name: string): name is Path<Values> => form.control._names.mount.has(name);

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof Refusal ? error.field : undefined;
      const message = messageOf(error);
      if (field && isShown(field)) form.setError(field, { message }, { shouldFocus: true });
      else form.setError("root.save", { message });
    }
  });

  // Without this, an error on a field that is not drawn would make Save do nothing.
  const unplaced = Object.entries(errors).find(([name, error]) => error?.message && !isShown(name));
  const failure = errors.root?.save?.message ?? unplaced?.[1]?.message;
  return {
    submit: async () => (isSubmitting ? undefined : submit()),
    busy: isSubmitting,
    failure: typeof failure === "string" ? failure : undefined,
  };
}
