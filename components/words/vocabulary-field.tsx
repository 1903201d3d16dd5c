import { useController, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField, type FormFieldProps } from "@/components/ui/form-field";
import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";

const ERROR_CODES = ["required", "too_long", "duplicate_term"] as const;

interface VocabularyFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  name: FieldPath<Values> & keyof typeof MAX_LENGTHS;
}

/** A field of `wordSchema` or `collectionSchema`. It shows the field's length limit and translates its error code. */
export function VocabularyField<Values extends FieldValues>(props: VocabularyFieldProps<Values>) {
  const { t } = useTranslation();
  const { fieldState } = useController({ control: props.control, name: props.name });
  const limit: number = MAX_LENGTHS[props.name];
  const errorCode = ERROR_CODES.find((code) => code === fieldState.error?.message);
  const error = errorCode && t(`wordEditor.fieldErrors.${errorCode}`, { limit });
  return <FormField characterLimit={limit} error={error} {...props} />;
}
