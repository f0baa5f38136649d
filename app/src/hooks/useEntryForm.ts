import { type FieldReasons, type Reason, Refusal } from '@naranhi/domain/api/refusal';
import { checkInput, parseInput } from '@naranhi/domain/api/validation';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { View } from 'react-native';
import type { z } from 'zod';

import { isRefusal } from '../api/failures';
import { useWords } from '../i18n/words';
import { useDraft } from './useDraft';

interface EntryFormOptions<Values extends FieldValues, Schema extends z.ZodType> {
  /** What the fields start with. Amounts and numbers are held as the text that was typed. */
  initial: Values;
  /** Where to keep what is typed until it has been sent. */
  draftKey?: string;
  /** The endpoint's own schema. */
  schema: Schema;
  toInput?(values: Values): unknown;
  /** Rules that need more than the input, such as today's date. */
  check?(values: Values): Refusal | null;
  /** The field that shows an input's error, where the two are not named alike. */
  fieldOf?: Record<string, FieldPath<Values>>;
  send(input: z.output<Schema>, idempotencyKey: string): Promise<unknown>;
}

export interface EntryForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /** Validates as `submit` does, and then does something other than send. */
  whenValid(action: (values: Values) => unknown): Promise<void>;
  /** Why the last submit failed, unless the fields say it all. */
  failure: unknown;
  /** The fields that the last submit found wrong. */
  refusedFields: string[];
  /** The fields on screen, by name. */
  anchors: Map<string, View>;
  keepsDraft: boolean;
  /** Whether it opened with a draft that has not been discarded since. */
  isRestored: boolean;
  discardDraft(): void;
}

interface WrongField<Values extends FieldValues> {
  name: FieldPath<Values>;
  reason: Reason;
}

/** A form that validates by the server's own rules, keeps its draft, and is safe to send twice. */
export function useEntryForm<Values extends FieldValues, Schema extends z.ZodType>(
  options: EntryFormOptions<Values, Schema>,
): EntryForm<Values> {
  const { schema, toInput = (values) => values, fieldOf = {} } = options;
  const { explain } = useWords();
  const draft = useDraft(options.draftKey);
  const [isRestored, setIsRestored] = useState(draft.savedValues !== undefined);
  const [anchors] = useState(() => new Map<string, View>());
  const [outcome, setOutcome] = useState<{ failure?: unknown; fields: string[] }>({ fields: [] });
  const lastFoundWrong = useRef<WrongField<Values>[]>([]);

  const errorFor = (reason: Reason): FieldError => ({
    type: reason.code,
    message: explain(reason),
  });
  const wrongFields = (reasons: FieldReasons): WrongField<Values>[] =>
    Object.entries(reasons).map(([path, reason]) => ({
      name: fieldOf[path] ?? (path as FieldPath<Values>),
      reason,
    }));

  const form = useForm<Values>({
    defaultValues: { ...options.initial, ...draft.savedValues } as DefaultValues<Values>,
    shouldFocusError: false,
    resolver(values) {
      const wrong = wrongFields({
        ...options.check?.(values)?.fields,
        ...checkInput(schema, toInput(values)),
      });
      lastFoundWrong.current = wrong;
      if (wrong.length === 0) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const { name, reason } of wrong) set(errors, name, errorFor(reason));
      return { values: {}, errors };
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, type }) {
          draft.save(values);
          if (type === 'change')
            recheckWrongFields(form, [...anchors.keys()] as FieldPath<Values>[]);
        },
      }),
    [form, draft, anchors],
  );

  function refuse(wrong: WrongField<Values>[]): void {
    const withNoField = wrong.find(({ name }) => !anchors.has(name));
    setOutcome({ failure: withNoField?.reason, fields: wrong.map(({ name }) => name) });
  }

  function showServerReasons(reasons: FieldReasons): void {
    const wrong = wrongFields(reasons);
    for (const { name, reason } of wrong) form.setError(name, errorFor(reason));
    refuse(wrong);
  }

  async function send(values: Values): Promise<void> {
    setOutcome({ fields: [] });
    draft.save(values);
    try {
      await options.send(parseInput(schema, toInput(values)), draft.idempotencyKey);
      draft.discard();
      draft.renewKey();
    } catch (failure) {
      // The user has now been told that the earlier try arrived, and may send this as well.
      if (isRefusal(failure, 'already_sent')) draft.renewKey();
      if (failure instanceof Refusal && failure.fields) showServerReasons(failure.fields);
      else setOutcome({ failure, fields: [] });
    }
  }

  async function whenValid(action: (values: Values) => unknown): Promise<void> {
    await form.handleSubmit(action, () => refuse(lastFoundWrong.current))();
  }

  function discardDraft(): void {
    form.reset(options.initial);
    draft.discard();
    draft.renewKey();
    setOutcome({ fields: [] });
    setIsRestored(false);
  }

  return {
    ...form,
    submit: () => whenValid(send),
    whenValid,
    isRestored,
    discardDraft,
    failure: outcome.failure,
    refusedFields: outcome.fields,
    anchors,
    keepsDraft: options.draftKey !== undefined,
  };
}

/** Mending one field can settle the error under another, as with a range of prices. */
function recheckWrongFields<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  names: FieldPath<Values>[],
): void {
  const wrong = names.filter((name) => form.getFieldState(name).invalid);
  if (wrong.length > 0) void form.trigger(wrong);
}
