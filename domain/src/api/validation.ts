import { z } from 'zod';

import { groupDigits } from '../common/money';
import { type FieldReasons, type Reason, reason, Refusal, type RefusalCode } from './refusal';

/** Options for `.refine` that name the refusal. */
export function refusedAs(code: RefusalCode): { params: { code: RefusalCode } } {
  return { params: { code } };
}

/**
 * A rule across an object's fields, for `.check`. It runs while other fields are still missing,
 * so that a form can show everything that is wrong at once.
 */
export function refuseWhen<Fields>(
  isBroken: (fields: Fields) => boolean,
  field: keyof Fields & string,
  code: RefusalCode,
): z.core.$ZodCheck<Fields> {
  return z.refine<Fields>((fields) => !isBroken(fields), {
    ...refusedAs(code),
    path: [field],
    // Not when the object itself, or one inside it, has the wrong shape: the rule could not read it.
    when: ({ issues }) =>
      issues.every(
        (issue) =>
          issue.code === 'custom' || (issue.path?.length && typeof issue.input !== 'object'),
      ),
  });
}

/** The clean input, or a thrown refusal that names each wrong field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (!parsed.success) throw new Refusal('invalid_input', undefined, reasonsOf(parsed.error));
  return parsed.data;
}

/** What is wrong with each field. Empty for valid input. */
export function checkInput(schema: z.ZodType, input: unknown): FieldReasons {
  const { error } = schema.safeParse(input, { reportInput: true });
  return error ? reasonsOf(error) : {};
}

function reasonsOf(error: z.ZodError): FieldReasons {
  const reasons: FieldReasons = {};
  for (const issue of error.issues) reasons[issue.path.join('.')] ??= reasonFor(issue);
  return reasons;
}

function reasonFor(issue: z.core.$ZodIssue): Reason {
  if (issue.input === undefined || issue.input === '') return reason('required');
  switch (issue.code) {
    case 'custom':
      return reason(issue.params?.code ?? 'invalid_value');
    case 'invalid_type':
      if (issue.expected === 'int') return reason('not_whole');
      return reason(issue.expected === 'number' ? 'not_a_number' : 'invalid_value');
    case 'too_small': {
      if (issue.origin === 'array') return reason('required');
      const min = groupDigits(Number(issue.minimum));
      return reason(issue.origin === 'string' ? 'too_short' : 'too_low', { min });
    }
    case 'too_big': {
      const max = groupDigits(Number(issue.maximum));
      if (issue.origin === 'array') return reason('too_many', { max });
      return reason(issue.origin === 'string' ? 'too_long' : 'too_high', { max });
    }
    default:
      return reason('invalid_value');
  }
}
