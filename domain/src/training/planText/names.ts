import { is, isQuantity, isWord, textOf, withUnit, type Token } from './tokens';
import { REPS } from './vocabulary';

export function quoted(name: string): string {
  return `"${name.replace(/["“”″]/g, '$&$&')}"`;
}

export function isQuoted(text: string): boolean {
  return /^["“](?:[^"“”″]|["“”″]{2})+["”]$/.test(text);
}

export function unquoted(text: string): string {
  return isQuoted(text)
    ? text
        .slice(1, -1)
        .replace(/(["“”″])\1/g, '$1')
        .trim()
    : text;
}

/** Where a count of sets begins, such as "3x5", "4 sets" or "x10". No name runs past it. */
export function schemeStart(tokens: readonly Token[]): number {
  return tokens.findIndex((token, index) => {
    const next = tokens[index + 1];
    return is(token, 'sets') || (isQuantity(token) && is(next, 'times')) || (is(token, 'times') && isQuantity(next));
  });
}

const isExtent = (token: Token | undefined): boolean => is(token, 'amount') && token?.unit !== undefined;

export function statesAmount(tokens: readonly Token[]): boolean {
  return tokens.some(
    (token, index) =>
      is(token, 'amount') || (is(token, 'times') && isQuantity(tokens[index - 1]) && isQuantity(tokens[index + 1])),
  );
}

/** After its sets, a name is a run of words: "4x3 clean and jerk". */
function endOfWords(tokens: readonly Token[], start: number): number {
  let end = start;
  while (isWord(tokens[end]) || (is(tokens[end], 'and', 'plus', 'at') && isWord(tokens[end + 1]))) end++;
  return end;
}

/** Before its sets, a name runs to its last word, and takes in the numbers of "Drill 2: 3x5" and "Sprint 20m 2x4". */
function endBeforeScheme(tokens: readonly Token[], scheme: number): number {
  let end = scheme;
  while (!isWord(tokens[end - 1])) end--;

  const at = tokens[end]?.text === '(' ? end + 1 : end;
  const [number, after] = [tokens[at], tokens[at + 1]];
  const apart = at + 1 === scheme || after?.text === ':' || after?.text === ')';
  const namesExtent = isExtent(number) && number?.unit !== REPS && apart;
  if (
    at < scheme &&
    statesAmount(tokens.slice(scheme)) &&
    (namesExtent || (is(number, 'bare') && after?.text === ':'))
  ) {
    end = at + 1;
  }
  return tokens[end]?.text === ')' ? end + 1 : end;
}

/** Parts an exercise's name from the tokens around it. */
export function takeName(tokens: readonly Token[]): { name: Token[]; left: Token[] } {
  const start = tokens.findIndex(isWord);
  if (start < 0) return { name: [], left: [...tokens] };

  const counted = schemeStart(tokens);
  const scheme = counted >= 0 ? counted : tokens.findIndex((token, index) => index > start && isQuantity(token));
  const quotedEnd = isQuoted(textOf(tokens.slice(start, start + 1))) && !isWord(tokens[start + 1]) && start + 1;
  const end = quotedEnd || (scheme > start ? endBeforeScheme(tokens, scheme) : endOfWords(tokens, start));
  const [name, after] = [tokens.slice(start, end), tokens.slice(end)];

  const [lead] = tokens;
  if (start !== 1 || !lead || counted < start) return { name, left: [...tokens.slice(0, start), ...after] };
  // "10 push-ups x3" and "20m sprint x6" begin with their amount.
  if (!statesAmount(after)) return { name, left: [is(lead, 'bare') ? withUnit(lead, REPS) : lead, ...after] };

  const numbersTheList = /^\d\d? (?!Arm|Leg|Step|Point|Way|Cone|Position|Ball)[A-Z]/.test(textOf(tokens));
  if (numbersTheList && is(lead, 'bare')) return { name, left: after };
  return is(lead, 'bare', 'amount', 'times')
    ? { name: [lead, ...name], left: after }
    : { name, left: [lead, ...after] };
}
