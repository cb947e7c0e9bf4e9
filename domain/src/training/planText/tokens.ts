import type { FlagReason, LineFlag } from './reading';
import { LETTER, NUMBER_WORDS, UNITS, type Unit } from './vocabulary';

/** `bare` is a number without a unit, and `other` is whatever has no meaning here. */
type Kind =
  | Unit['kind']
  | 'bare'
  | 'times'
  | 'at'
  | 'plus'
  | 'and'
  | 'break'
  | 'label'
  | 'rest'
  | 'perSide'
  | 'perHand'
  | 'perWeek'
  | 'cue'
  | 'word'
  | 'other';

export interface Token {
  kind: Kind;
  /** The whole line, of which this token is `start` to `end`. */
  source: string;
  start: number;
  end: number;
  /** In lower case, with plain dashes and quotation marks. */
  text: string;
  /** As written: one number, the ends of a range, or one for each set. */
  values: number[];
  /** What stood between the values. */
  joiner?: string;
  unit?: Unit;
}

const END = `(?!-?${LETTER})`;
const UNIT_END = `(?:${END}|(?=x ?\\d))`;
const ANY_UNIT = `(?:${UNITS.map(({ pattern }) => pattern).join('|')})${UNIT_END}`;
const EACH = '(?:(?:(?:on|for|in|with) )?(?:each|ea\\.?|per) |/ ?)';
const SPELT = `(?:${NUMBER_WORDS.join('|')})`;

const sticky = (pattern: string): RegExp => new RegExp(pattern, 'iy');

/** Tried before numbers, because they hold digits that count nothing. */
const NUMBERED_PHRASES: [Kind, RegExp][] = [
  ['word', sticky(`(?:90[/-]90|5-10-5|5-0-5|[13]/[24](?= ${LETTER}))(?![/,.-]?\\d| ?${ANY_UNIT})`)],
  [
    'word',
    sticky(
      `\\d+ ?[°º]|\\d+(?!-(?:sec|min|met))(?:-${LETTER}+)+|(?:zone|figure|level)[ -]\\d(?! ?x|\\d)|(?![xr])[a-z]\\d+(?![x\\d])`,
    ),
  ],
  ['other', sticky('tempo:? ?\\d[\\dx:/.-]{2,}|(?:rpe|rir):? ?\\d+(?:[.-]\\d+)?')],
  // A minus sign on a weight means assistance.
  ['other', sticky('(?<![\\d%a-z])-\\d+(?:[.,]\\d+)? ?(?:kg|lb)s?|bw ?- ?\\d+')],
  ['break', sticky('set \\d+ ?[:)-]')],
];

const PHRASES: [Kind, RegExp][] = [
  ['word', sticky('"(?:[^"]|"")+"')],
  ['cue', sticky('(?:(?:cue|note)s? ?:|(?<!:)//).*')],
  ['perHand', sticky(`${EACH}hand${END}`)],
  ['perWeek', sticky(`(?:(?:${EACH}|a |every )(?:week|wk)|weekly)${END}`)],
  [
    'perSide',
    sticky(
      `(?:${EACH}(?:side|leg|arm|foot|way|direction)s?|a (?:side|leg)|(?:on )?both sides|[ep]/[sla]|l ?[/+&] ?r|r/l)${END}`,
    ),
  ],
  ['perSide', sticky(`(?<=\\d ?(?:reps|s|secs?)? ?/?)(?:each|ea|es|e\\.s)${END}(?! ${LETTER})`)],
  ['load', sticky(`(?:bw|body ?weight|(?:own|athlete's) choice)${UNIT_END}(?! (?!x|each|per|rest|for)${LETTER})`)],
  ['amount', sticky('no target')],
  [
    'rest',
    sticky(
      `(?:no rest|rest|recovery|break|(?<=\\d ?[a-z]{1,7} )off|between (?:sets|rounds))${END}(?: for| of| ?[:=])?`,
    ),
  ],
  ['rest', sticky('r[:=]? ?(?=\\d)')],
  ['label', sticky('(?:sets|reps) ?[:=](?= ?\\d)')],
  ['at', sticky(`@|w/|(?:at|with|from)${END}|(?:weight|load) ?[:=]`)],
  ['times', sticky(`(?<=\\d)x|x${END}|\\*|(?<=(?:sets?|rounds?|series) )of${END}|(?<=\\d )by(?= \\d)`)],
  ['plus', sticky(`\\+|(?:add|plus|increase by)(?= \\d)|(?:superset(?:ted)?|ss|paired) (?:with|w/)`)],
  ['and', sticky(`&|and${END}`)],
  ['break', sticky(`[,;:.!|/()[\\]=·•-]|then${END}|for(?= \\d)|(?<=\\d ?[a-z%]* )(?:of${END}|to(?= \\d))`)],
  ['break', sticky(`(?<=\\d ?(?:s|secs?|seconds?|mins?) )(?:holds?|on|work)${END}(?! (?!each|per|rest)${LETTER})`)],
  ['word', sticky(`${LETTER}+(?:['-]${LETTER}+)*'?`)],
];

/** 1:30, 1m30s, 1'30" and 1 min 30 sec. */
const CLOCK = sticky(
  `(\\d{1,2})(?::|'| ?min ?|m)([0-5]\\d)(?:(?<=:\\d\\d)(?: ?mins?)?|(?<! \\d\\d)(?:s|")?| ?s(?:ecs?)?(?! rest))(?![\\d%]|${LETTER}(?<!x))`,
);
const NUMBER = sticky(
  `\\d+(?:\\.\\d+)?|(?<![\\w.)])\\.\\d+|${SPELT}(?= (?:sets?|reps?|rounds?|min|sec))|(?<=sets? of )${SPELT}(?=$|[,.]| at | @)`,
);
const DECIMAL_COMMA = sticky('(?<!\\d,)\\d+,\\d(?![.,]?\\d)');
const MEASURED = sticky(` ?(?!rep)${ANY_UNIT}`);
const UNIT_PATTERNS = UNITS.map(
  (unit) => [unit, sticky(`(?: |-(?=sec|min|met))?(?:${unit.pattern})${UNIT_END}`)] as const,
);
const CLOCK_UNIT = UNITS.find(({ field }) => field === 'seconds');

type Found = Pick<Token, 'kind' | 'values' | 'unit'> & { length: number };

const STRAY_SIGN: Found = { kind: 'other', values: [], length: 1 };

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

function phraseAt(phrases: [Kind, RegExp][], text: string, at: number): Found | null {
  for (const [kind, pattern] of phrases) {
    const match = matchAt(pattern, text, at);
    if (match) return { kind, values: [], length: match[0].length };
  }
  return null;
}

function numberAt(text: string, at: number, countsReps: boolean): Found | null {
  const plain = matchAt(NUMBER, text, at)?.[0];
  if (!plain) return null;

  const clock = matchAt(CLOCK, text, at);
  if (clock) {
    return {
      kind: 'amount',
      unit: CLOCK_UNIT,
      values: [Number(clock[1]) * 60 + Number(clock[2])],
      length: clock[0].length,
    };
  }

  // Reps have no decimals, so "2x8,6" is a list, while "3x1,5 min" and "42,5" are not.
  const withComma = matchAt(DECIMAL_COMMA, text, at)?.[0];
  const digits = withComma && (!countsReps || matchAt(MEASURED, text, at + withComma.length)) ? withComma : plain;
  const values = [NUMBER_WORDS.indexOf(digits.toLowerCase()) + 1 || Number(digits.replace(',', '.'))];

  for (const [unit, pattern] of UNIT_PATTERNS) {
    const match = matchAt(pattern, text, at + digits.length);
    if (match) return { kind: unit.kind, unit, values, length: digits.length + match[0].length };
  }
  return { kind: 'bare', values, length: digits.length };
}

/** Character for character, so that positions hold in the original. */
function withPlainSigns(text: string): string {
  return text
    .replace(/[‐-―−]/g, '-')
    .replace(/[×✕]|(?<=\d ?)х/g, '*')
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”″]/g, '"');
}

/** Every character of a line, but for its spaces, ends up in exactly one token. */
export function tokenise(source: string): Token[] {
  const text = withPlainSigns(source);
  const tokens: Token[] = [];

  for (let start = 0; start < text.length; start++) {
    if (text[start] === ' ') continue;
    const countsReps = tokens.at(-1)?.kind === 'times' && tokens.at(-3)?.kind !== 'times';
    const { kind, values, unit, length } =
      phraseAt(NUMBERED_PHRASES, text, start) ??
      numberAt(text, start, countsReps) ??
      phraseAt(PHRASES, text, start) ??
      STRAY_SIGN;
    const end = start + length;
    tokens.push({ kind, values, unit, source, start, end, text: text.slice(start, end).toLowerCase() });
    start = end - 1;
  }
  return tokens;
}

export function is(token: Token | undefined, ...kinds: Kind[]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

export function isWord(token: Token | undefined): boolean {
  return is(token, 'word');
}

export function isQuantity(token: Token | undefined): boolean {
  return is(token, 'bare', 'sets', 'amount', 'height', 'load');
}

export function withUnit(token: Token, unit: Unit): Token {
  return { ...token, kind: unit.kind, unit };
}

/** The original text from the first token to the last. */
export function textOf(tokens: readonly Token[]): string {
  const starts = tokens.map(({ start }) => start);
  return tokens[0]?.source.slice(Math.min(...starts), Math.max(...tokens.map(({ end }) => end))) ?? '';
}

export function flagOn(reason: FlagReason, ...tokens: Token[]): LineFlag {
  return { reason, quote: textOf(tokens) };
}
