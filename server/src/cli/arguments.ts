import { explainIssue } from '@multiservice/domain';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Reads an argument as the app's forms read the same value. */
export const readAs =
  <Value>(schema: z.ZodType<Value>) =>
  (typed: string): Value => {
    const result = schema.safeParse(typed);
    if (result.success) return result.data;
    throw new InvalidArgumentError(explainIssue(result.error.issues[0]!.message, 'en'));
  };
