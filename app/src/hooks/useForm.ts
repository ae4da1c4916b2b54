import { type FormikErrors, useFormik } from 'formik';
import type { z } from 'zod';

interface FormOptions<Values, Parsed> {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** What this throws becomes the form's `failure`, and the typed values stay. */
  onSubmit: (parsed: Parsed) => unknown;
}

type TextKey<Values> = string &
  { [Key in keyof Values]: Values[Key] extends string ? Key : never }[keyof Values];

/** Formik, with the rules of a schema that the server shares. */
export function useForm<Values extends object, Parsed>(options: FormOptions<Values, Parsed>) {
  const { schema, initialValues, onSubmit } = options;
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      // Reversed, so that a field's first issue is the one that stays.
      return Object.fromEntries(
        issues.reverse().map(({ path, message }) => [path[0], message])
      ) as FormikErrors<Values>;
    },
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setStatus(error instanceof Error ? error.message : String(error));
      }
    },
  });

  const set = <Key extends keyof Values & string>(name: Key, value: Values[Key]) =>
    void formik.setFieldValue(name, value);
  const errorOf = (name: keyof Values) =>
    formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined;

  return {
    values: formik.values,
    set,
    /** Changes several fields at once. */
    update: (change: (values: Values) => Values) => void formik.setValues(change),
    errorOf,
    /** The props of the `TextField` for `name`. */
    field: (name: TextKey<Values>) => ({
      value: formik.values[name] as string,
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      error: errorOf(name),
    }),
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    busy: formik.isSubmitting,
    failure: formik.status as string | undefined,
  };
}
