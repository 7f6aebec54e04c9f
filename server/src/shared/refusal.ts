import { isDeepStrictEqual } from 'node:util';
import {
  explainIssue,
  fillIn,
  issuesByField,
  REFUSALS,
  type ErrorBody,
  type Language,
  type RefusalCode,
} from '@multiservice/domain';
import type { z } from 'zod';

/** An expected "no". Throwing it rolls the command back and answers in the user's language. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details?: Record<string, unknown>,
    /** Issue keys by field. */
    readonly fields?: Record<string, string>,
  ) {
    super(code);
  }

  /** A refusal that a form shows beside one field. */
  static of(field: string, code: RefusalCode): Refusal {
    return new Refusal(code, undefined, { [field]: code });
  }

  get status(): number {
    return REFUSALS[this.code].status;
  }

  toBody(language: Language): ErrorBody {
    const { code, details } = this;
    const explained = Object.entries(this.fields ?? {}).map(
      ([field, issue]) => [field, explainIssue(issue, language)] as const,
    );
    const cause = explained[0]?.join(': ');
    return {
      error: {
        code,
        message: fillIn(REFUSALS[code], language, { ...details, cause }),
        fields: this.fields && Object.fromEntries(explained),
        details,
      },
    };
  }
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal('invalid_input', undefined, issuesByField(result.error));
}

export function orNotFound<Row>(row: Row | null | undefined): Row {
  if (!row) throw new Refusal('not_found');
  return row;
}

/** Gives back what a client's id first created, if this request is truly a repeat of that one. */
export function asRepeat<Row extends object>(first: Row, sent: Partial<Row>): Row {
  const same = (key: string): boolean =>
    isDeepStrictEqual(first[key as keyof Row], sent[key as keyof Row]);
  if (!Object.keys(sent).every(same)) throw new Refusal('id_reused');
  return first;
}
