import type { Endpoint } from '@ppc/core/contract/define';
import { fieldMessages } from '@ppc/core/contract/fields';
import {
  contract,
  type Contract,
  type EndpointName,
  type ReplyOf,
  type RequestOf,
} from '@ppc/core/contract/index';
import { useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { api } from '@/lib/api';
import { ApiError, isPassing, messageOf } from '@/lib/apiError';
import { toast } from '@/lib/feedback';
import { withoutBlanks } from '@/lib/formBody';
import { refresh } from '@/lib/queryClient';
import { uniqueKey } from '@/lib/uniqueKey';

type BodyOf<N extends EndpointName> = Contract[N] extends { body: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : never;

type Messages = Record<string, string | null | undefined>;

interface FormOptions<N extends EndpointName, Values> {
  params?: RequestOf<N>['params'];
  /** Wire values, with `''` for a blank. */
  defaults: Values;
  toBody?: (values: Values) => object;
  /** Rules that the schema cannot know, as a message per field. */
  check?: (body: BodyOf<N>) => Messages | null | undefined;
  confirm?: (body: BodyOf<N>) => Promise<boolean> | boolean;
  /** Repeats of an unanswered request carry the same Idempotency-Key. */
  idempotent?: boolean;
  refreshes?: readonly EndpointName[];
  success?: string;
  onSaved?: (reply: ReplyOf<N>) => unknown;
  onRefused?: (error: ApiError) => unknown;
}

export interface FormStatus {
  submit: () => Promise<void>;
  pending: boolean;
  dirty: boolean;
  /** What went wrong that belongs to no field on screen. */
  failure: { message: string; canRetry: boolean } | null;
}

export interface ApiForm<Values extends FieldValues> extends FormStatus {
  control: Control<Values>;
  /** The fields on screen, which keep this up to date themselves. */
  shownFields: Set<string>;
  setValue: <Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) => void;
  reset: (values?: Values) => void;
  fail: (message: string) => void;
}

/** A form for one endpoint, checked by the schema that the server checks it with. */
export function useApiForm<N extends EndpointName, Values extends FieldValues>(
  name: N,
  options: FormOptions<N, Values>,
): ApiForm<Values> {
  'use no memo'; // react-hook-form changes `formState` behind a stable reference.
  const [failure, setFailure] = useState<FormStatus['failure']>(null);
  const [shownFields] = useState(() => new Set<string>());
  const unanswered = useRef<{ json: string; key: string }>(null);
  const submitting = useRef(false);

  const form = useForm<Values>({
    defaultValues: options.defaults as DefaultValues<Values>,
    resolver: (values) => {
      const problems = Object.entries(read(name, options, values).problems);
      if (problems.length === 0) return { values, errors: {} };
      const errors = problems.map(([field, message]) => [field, { type: 'rule', message }]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });
  const fail = (message: string): void => setFailure({ message, canRetry: false });

  function show(problems: Record<string, string>): void {
    const shown = [...shownFields].filter((field) => field in problems);
    shown.forEach((field, index) =>
      form.setError(field as Path<Values>, { message: problems[field] }, { shouldFocus: !index }),
    );
    const homeless = Object.entries(problems).find(([field]) => !shownFields.has(field));
    if (homeless) fail(homeless[1]);
  }

  async function send(values: Values): Promise<void> {
    const { body, parsed } = read(name, options, values);
    const json = JSON.stringify(body);
    if (unanswered.current?.json !== json) unanswered.current = { json, key: uniqueKey() };
    try {
      if (options.confirm && !(await options.confirm(parsed))) return;
      const request: unknown = { params: options.params, body };
      const reply = await api(name, request as RequestOf<N>, {
        idempotencyKey: options.idempotent ? unanswered.current.key : undefined,
      });
      unanswered.current = null;
      if (options.success) toast(options.success);
      await options.onSaved?.(reply);
      void refresh(options.refreshes);
    } catch (error) {
      if (error instanceof ApiError && Object.keys(error.fields).length > 0) show(error.fields);
      else setFailure({ message: messageOf(error), canRetry: isPassing(error) });
      if (error instanceof ApiError) options.onRefused?.(error);
    }
  }

  return {
    control: form.control,
    shownFields,
    pending: form.formState.isSubmitting,
    dirty: form.formState.isDirty,
    failure,
    fail,
    reset: (values) => form.reset(values),
    setValue: (field, value) =>
      form.setValue(field, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      }),
    async submit() {
      if (submitting.current) return;
      submitting.current = true;
      setFailure(null);
      await form
        .handleSubmit(send, () => show(read(name, options, form.getValues()).problems))()
        .finally(() => (submitting.current = false));
    },
  };
}

/** The values as they are now, for previews. */
export function useFormValues<Values extends FieldValues>({ control }: ApiForm<Values>): Values {
  return useWatch({ control }) as Values;
}

function read<N extends EndpointName, Values extends FieldValues>(
  name: N,
  { toBody, check, defaults }: FormOptions<N, Values>,
  values: Values,
): { body: object; parsed: BodyOf<N>; problems: Record<string, string> } {
  const schema = (contract[name] as Endpoint).body;
  if (!schema) throw new Error(`${name} takes no body.`);
  const body = withoutBlanks(schema, { ...(toBody?.(values) ?? values) }, defaults);
  const { data, error } = schema.safeParse(body);
  const parsed = data as BodyOf<N>;
  const wholeBody = error?.issues.find((issue) => issue.path.length === 0)?.message;
  const messages = error ? { ...fieldMessages(error), wholeBody } : check?.(parsed);
  const problems = Object.entries(messages ?? {}).filter(([, message]) => message);
  return { body, parsed, problems: Object.fromEntries(problems) as Record<string, string> };
}
