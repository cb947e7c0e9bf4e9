import type { z } from 'zod';
import { Refusal, type RefusalCode } from '@fifthset/domain';
import { i18n } from '../i18n';
import { formatNumber } from './numbers';

export function describeError(error: unknown): string {
  return error instanceof Refusal ? i18n.t(error.code, { ns: 'refusals' }) : i18n.t('failure.unknown');
}

/** Zod's error map, in the app's words. A refinement names its sentence with `params: { refusal }`. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small': {
      const limit = formatNumber(Number(issue.minimum));
      if (issue.origin !== 'string')
        return i18n.t(issue.origin === 'array' ? 'invalid.fewest' : 'invalid.min', { limit });
      return issue.minimum === 1 ? i18n.t('invalid.required') : i18n.t('invalid.shortest', { limit });
    }
    case 'too_big': {
      const limit = formatNumber(Number(issue.maximum));
      if (issue.origin === 'string') return i18n.t('invalid.longest', { limit });
      return i18n.t(issue.origin === 'array' ? 'invalid.most' : 'invalid.max', { limit });
    }
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return i18n.t('invalid.required');
      return i18n.t(issue.expected === 'int' ? 'invalid.whole' : 'invalid.number');
    case 'invalid_format':
      return i18n.t(
        issue.format === 'email' ? 'invalid.email' : issue.format === 'date' ? 'invalid.date' : 'invalid.other',
      );
    case 'invalid_value':
      return i18n.t('invalid.choose');
    case 'custom':
      return issue.params?.refusal
        ? describeError(new Refusal(issue.params.refusal as RefusalCode))
        : i18n.t('invalid.other');
    default:
      return i18n.t('invalid.other');
  }
}

/** What is wrong with one value, for a field that is not part of a form. */
export function problemWith(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value, { error: describeIssue }).error?.issues[0]?.message;
}
