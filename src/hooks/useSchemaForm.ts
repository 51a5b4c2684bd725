import { type FormikErrors, type FormikValues, setIn, useFormik } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';
import { getErrorMessage } from '../utils/errors';

interface SchemaFormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  onSubmit(output: Output): Promise<unknown> | void;
}

type TextFieldName<Values> = {
  [Name in keyof Values & string]: Values[Name] extends string ? Name : never;
}[keyof Values & string];

function collectErrors<Values>(
  schema: z.ZodType,
  values: Values,
): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  // Right to left, so that each field keeps its first issue.
  return issues.reduceRight(
    (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
    {},
  );
}

/** A Formik form that validates with the same schema as the server. */
export function useSchemaForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>) {
  const [submitError, setSubmitError] = useState<unknown>(null);
  const formik = useFormik<Values>({
    initialValues,
    validate: values => collectErrors(schema, values),
    onReset: () => setSubmitError(null),
    async onSubmit(values) {
      setSubmitError(null);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setSubmitError(error);
      }
    },
  });

  function getFieldError(name: keyof Values & string): string | undefined {
    const { touched, error } = formik.getFieldMeta(name);
    return touched ? error : undefined;
  }

  function getTextFieldProps(name: TextFieldName<Values>) {
    const value: string = formik.values[name];
    return {
      value,
      error: getFieldError(name),
      onChangeText: (text: string) => formik.setFieldValue(name, text),
      // Passing over an empty field is not an error until the form is submitted.
      onBlur: () => value !== '' && formik.setFieldTouched(name),
    };
  }

  // The keyboard's submit key stays active while the button is busy.
  const submitForm = () => !formik.isSubmitting && formik.submitForm();

  return {
    ...formik,
    submitForm,
    submitError,
    submitErrorMessage: submitError ? getErrorMessage(submitError) : null,
    getFieldError,
    getTextFieldProps,
  };
}
