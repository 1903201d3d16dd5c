import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./text-field";

export interface FormFieldProps<Values extends FieldValues, Output = Values> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
