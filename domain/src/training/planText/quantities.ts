import { roundTo } from '../../common';
import type { LineFlag } from './reading';
import { flagOn, is, tokenise, withUnit, type Token } from './tokens';
import { KILOGRAMS, REPS, SETS } from './vocabulary';

const JOINERS = ['-', '/', ',', 'to'];

/** Two decimals after a comma that plates can make up. Any other pair of digits is the next number. */
const PLATE_DECIMALS = /^\d+,(?:00|25|50|75)(?![\d,])/;

/** Whether `next` goes on with a range or list, as in "6-8", or starts something else, as in "3x5 - 60kg". */
function continues(before: Token | undefined, run: Token, next: Token, [after, later]: Token[]): boolean {
  const joiner = run.source.slice(run.end, next.start);
  if (run.values.length === 0 || next.values.length === 0 || (run.joiner ?? joiner) !== joiner) return false;
  if (is(after, 'times') && (is(before, 'times', 'at') || joiner.includes(' '))) return false;
  if (is(before, 'times', 'at') && is(after, 'rest') && !is(later, 'bare', 'amount') && joiner !== '-') return false;
  if (run.unit) return next.unit === run.unit;
  if (!next.unit) return !(is(before, 'at') && is(after, 'at'));

  if (is(before, 'times') && next.kind === 'load') return PLATE_DECIMALS.test(run.source.slice(run.start, next.end));
  if (joiner.length === 1 || joiner.includes('to')) return true;
  return next.kind === 'load' || (next.unit === REPS && !is(before, 'at'));
}

/** A line's tokens, with each range, list, labelled number and "BW+10" as one. */
export function readTokens(line: string): Token[] {
  const joined: Token[] = [];
  const tokens = tokenise(line);

  for (const [index, token] of tokens.entries()) {
    const [before, run, link] = [joined.at(-3), joined.at(-2), joined.at(-1)];

    if (
      run &&
      link &&
      JOINERS.includes(link.text) &&
      continues(before, run, token, tokens.slice(index + 1, index + 3))
    ) {
      const joiner = line.slice(run.end, token.start);
      const text = run.text + link.text + token.text;
      joined.splice(-2, 2, { ...token, start: run.start, text, joiner, values: [...run.values, ...token.values] });
    } else if (run && isBodyweight(run) && is(link, 'plus') && is(token, 'bare', 'load')) {
      joined.splice(-2, 2, withUnit(token, token.unit ?? KILOGRAMS));
    } else joined.push(token);
  }

  return joined.flatMap((token, index) => {
    const label = joined[index - 1];
    if (is(token, 'label')) return [];
    return is(label, 'label') && is(token, 'bare') ? withUnit(token, label?.text.startsWith('s') ? SETS : REPS) : token;
  });
}

export function isBodyweight({ kind, text }: Token): boolean {
  return kind === 'load' && text.startsWith('b');
}

/** True also when the unit was worked out from the number's place. */
export function lacksUnit({ text }: Token): boolean {
  return /^[\d.,/-]+$/.test(text);
}

export function isRange({ values, joiner = '' }: Token): boolean {
  return values.length === 2 && !/[,/]/.test(joiner);
}

/** "1.250" is a thousand times apart for two readers. Over two sets, "40,50kg" and "30s/15s" say two things. */
function hasTwoReadings({ text, values, joiner, unit }: Token, setCount: number): boolean {
  if (/\.\d{3}|^\d,\d{3}(?!,)/.test(text)) return true;
  if (unit?.kind === 'load' && joiner === ',' && /,\d(?!\d)/.test(text)) return true;
  if (values.length !== 2 || setCount !== 2) return false;
  return joiner === ',' ? unit !== REPS : joiner === '/' && (unit?.field === 'seconds' || values[0] === values[1]);
}

/** A quantity's value for each set, in the plan's own units. */
export function valuesPerSet(token: Token, setCount: number): number[] | LineFlag {
  if (isRange(token)) return flagOn('range', token);
  if (hasTwoReadings(token, setCount)) return flagOn('ambiguous', token);

  const decimal = token.unit?.field === 'weightKg' && PLATE_DECIMALS.exec(token.text)?.[0];
  const written = decimal ? [Number(decimal.replace(',', '.'))] : token.values;
  if (written.length !== 1 && written.length !== setCount) return flagOn('countMismatch', token);

  const values = written.map((value) => roundTo(value * (token.unit?.factor ?? 1), 2));
  return values.length === setCount ? values : Array.from({ length: setCount }, () => values).flat();
}
