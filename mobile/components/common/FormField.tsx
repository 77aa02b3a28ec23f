import type { ReactElement } from "react";
import { type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { Field, type FieldProps } from "./Field";

/** A `Field` bound to the surrounding `FormProvider`. */
export function FormField<Values extends FieldValues>({
  name,
  ...props
}: FieldProps & { name: FieldPathByValue<Values, string> }): ReactElement {
  const { field, fieldState } = useController<Values>({ name });
  return (
    <Field
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
