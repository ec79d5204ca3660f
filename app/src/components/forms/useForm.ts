import { Refusal, type FieldProblems } from '@hqms/domain/errors';
import { isSameValue } from '@hqms/domain/records';
import { problemsOf } from '@hqms/domain/validation';
import { getIn, useFormik, type FormikValues } from 'formik';
import { useMemo, useRef, useState } from 'react';
import type { AnySchema, InferType } from 'yup';
import { useProblemText } from '../../locales';
import { useErrorText } from '../../services/core';

export interface FormOptions<Values, Schema extends AnySchema> {
  /** The domain's schema for this input, which the server checks too. */
  schema: Schema;
  /** Read once. Use `null` for a choice, day or number that is not made yet. */
  initialValues: Values;
  /** What the schema checks and `onSubmit` gets, where that is not the values as they stand. */
  toInput?: (values: Values) => unknown;
  /** What it throws shows on the form: a refusal beside its fields, anything else in `error`. */
  onSubmit: (input: InferType<Schema>, values: Values) => unknown;
  /** What the server found wrong with a parked change that is being corrected. */
  problems?: FieldProblems;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface FormState {
  /** Resolves to whether it was saved. */
  submit: () => Promise<boolean>;
  dirty: boolean;
  submitting: boolean;
  /** True from the start of a save, so that `onSubmit` can leave the screen without a question. */
  isSaving: () => boolean;
  /** Why the last save did not go through, when that is not shown beside a field. */
  error: string | undefined;
}

export interface Form<Values> extends FormState {
  values: Values;
  /** Props for a field: `<TextField label="Title" {...form.field('title')} />`. */
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  set: (changes: Partial<Values>) => void;
  /** For a nested field, such as `clauses[3].ref`. */
  errorAt: (path: string) => string | undefined;
  problems: FieldProblems;
}

interface Refused {
  problems: FieldProblems;
  /** What was sent. A field's problem shows until the field differs from this. */
  input: unknown;
  error?: unknown;
}

const NO_PROBLEMS: FieldProblems = {};

export function useForm<Values extends FormikValues, Schema extends AnySchema>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const { schema, toInput = (values: Values): unknown => values, onSubmit } = options;
  const problemText = useProblemText();
  const errorText = useErrorText();
  const saving = useRef(false);
  const [initialValues] = useState(options.initialValues);
  const [refused, setRefused] = useState<Refused | null>(() =>
    options.problems ? { problems: options.problems, input: toInput(initialValues) } : null,
  );

  const formik = useFormik<Values>({
    initialValues,
    // The domain's check runs below. Formik's own would turn blank text into undefined first.
    validateOnChange: false,
    async onSubmit(values, { resetForm }) {
      const input = toInput(values);
      setRefused(null);
      if (Object.keys(problemsOf(schema, input)).length > 0) return false;
      try {
        await onSubmit(input, values);
        resetForm({ values });
        return true;
      } catch (error) {
        const problems = error instanceof Refusal ? error.details.problems : undefined;
        setRefused({ problems: problems ?? NO_PROBLEMS, input, error });
        return false;
      }
    },
  });

  // Nothing is marked wrong until the user first tries to save. From then on, marks follow the typing.
  const { values } = formik;
  const wasTried = formik.submitCount > 0;
  const problems = useMemo(() => {
    if (!wasTried && !refused) return NO_PROBLEMS;
    const input = toInput(values);
    const standing = Object.entries(refused?.problems ?? {}).filter(([path]) =>
      isSameValue(getIn(input, path), getIn(refused?.input, path)),
    );
    return { ...Object.fromEntries(standing), ...(wasTried ? problemsOf(schema, input) : {}) };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `schema` and `toInput` may be written inline.
  }, [values, wasTried, refused]);

  function errorAt(path: string): string | undefined {
    const problem =
      problems[path] ?? Object.entries(problems).find(([each]) => each.startsWith(`${path}[`))?.[1];
    return problem && problemText(problem);
  }

  function formError(): string | undefined {
    if (refused?.error && refused.problems === NO_PROBLEMS) return errorText(refused.error);
    const [first] = Object.entries(problems);
    if (!first) return undefined;
    const [path, problem] = first;
    return problemText((path.split(/[.[]/)[0] ?? '') in values ? { code: 'invalid' } : problem);
  }

  async function submit(): Promise<boolean> {
    if (saving.current) return false;
    saving.current = true;
    try {
      return (await formik.submitForm()) === true;
    } finally {
      saving.current = false;
    }
  }

  return {
    values,
    problems,
    errorAt,
    submit,
    error: formError(),
    dirty: formik.dirty,
    submitting: formik.isSubmitting,
    isSaving: () => saving.current,
    set: (changes) =>
      Object.entries(changes).forEach(([name, value]) => void formik.setFieldValue(name, value)),
    field: (name) => ({
      value: values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: errorAt(name),
    }),
  };
}
