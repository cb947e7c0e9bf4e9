import { field, unique } from '../../common';
import { weekSchema } from '../plans/records';
import { isQuoted, schemeStart, unquoted } from './names';
import { readTokens } from './quantities';
import type { FlagReason, LineMeaning } from './reading';
import { is } from './tokens';
import { DOSAGE, INSTRUCTION, MOVEMENT, NUMBER_WORDS } from './vocabulary';

const GAP = '[ :.,|/)–—-]*';
const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?\\b|(?:mon|tues?|wed|thu(?:rs?)?|fri|sat|sun(?! sal))\\b)';
const DATE = '\\d{4}-\\d\\d-\\d\\d|\\d\\d?[./]\\d\\d?[./]\\d{4}';
const FOCUS =
  '(?:(?:upper|lower)(?:[ -]body)?|(?:full|total)[ -]body|push|pull|legs?|(?!every|each|per|a )[a-z]+(?= day))(?: day)?(?: [a-d1-7])?';

const NUMBERED_DAY = new RegExp(
  `^((?:day|session|workout|training)(?: ?#?\\d\\d?(?![x×\\d]|:\\d\\d|[./]\\d| ?(?:[x×] ?\\d|min))| (?:[a-g]|${NUMBER_WORDS.join('|')})\\b))${GAP}`,
  'i',
);
const NAMED_DAY = new RegExp(`^(${WEEKDAY}(?: ?(?:[/&+,]|and) ?${WEEKDAY})*|${DATE})${GAP}`, 'i');
const FOCUS_DAY = new RegExp(`^(${FOCUS})(?:$|: ?)`, 'i');
const PLANNED = / ?\((?:(\d+) ?min(?:ute)?s?)?(?:, )?(?:rpe ?(\d+))?\):?$/i;
const WEEK = new RegExp(`^(?:weeks?|wk) ?(\\d+)(?: ?(?:[–-]|to) ?(\\d+)(?! ?[x×\\d]))?${GAP}`, 'i');
const LENGTH = /^(?:weeks: ?(\d+)|(?:(?:duration|length): ?|for )?(\d+) weeks?)\.?$/i;
const LIGHTER =
  /^(?:(?:lighter|deload)(?: weeks?:?|: ?weeks?) ?(\d+(?:(?:, ?| and | & )\d+)*)|week (\d+)\W+(?:deload|lighter)\)?)$/i;
const TITLE = /^(?:plan|program(?:me)?|title): ?(.+)$/i;
const PART =
  '(?:warm[ -]?up|cool[ -]?down|main(?: lifts?| part| work)?|accessor(?:y|ies)(?: work)?|strength|power|core|finisher|plyo(?:metric)?s?|jumps|mobility|conditioning|prehab|activation|(?:block|part) [a-h1-9])';
const SECTION = new RegExp(`^${PART}(?:$|: ?)`, 'i');
const GROUP_WORD = '(?:super ?set|tri-?set|giant set|(?:[a-z]+ )?circuit)(?: [a-h]| \\d(?= ?[:(]|$))?\\b';
const ROUNDS = '(?:(\\d+) ?(?:rounds?|sets|times|[x×])|[x×] ?(\\d+)(?: rounds)?)';
const GROUPS = [
  `(?:${GROUP_WORD}|repeat)[ :,(–—-]*${ROUNDS}\\)?(?:$|[:,] ?)`,
  `${GROUP_WORD}(?:$|: ?)`,
  `${PART}[ :,(–—-]+${ROUNDS}\\)?:?$`,
  '(\\d+) rounds?(?: of:? ?|$|: ?)',
  '(\\d+) ?(?:sets|[x×])(?: of)?:$',
];
const GROUP = new RegExp(`^(?:${GROUPS.join('|')})`, 'i');

/** What the start of a line says, and the `rest` that is still to be read. */
export interface Heading {
  meanings: LineMeaning[];
  rest: string;
  problem?: FlagReason;
}

const fitsWeeks = (weeks: number[]): boolean => weeks.every((week) => weekSchema.safeParse(week).success);
const whole = (meaning: LineMeaning, valid: boolean, problem: FlagReason): Heading =>
  valid ? { meanings: [meaning], rest: '' } : { meanings: [], rest: '', problem };

/** Whether something would be lost if these words were taken for a mere heading. */
export function instructs(text: string): boolean {
  return INSTRUCTION.test(text.replace(/\bweeks?\b|^(?:your|today['’]s) /gi, ''));
}

export function titled(name: string): Heading {
  const heading = whole({ kind: 'title', name }, field.name.safeParse(name).success, 'tooLong');
  const weeks = Number(/\b(\d+)[ -]weeks?\b/i.exec(name)?.[1]);
  return fitsWeeks([weeks]) ? { ...heading, meanings: [...heading.meanings, { kind: 'weeks', weeks }] } : heading;
}

/** The plan's name, its length or its lighter weeks. */
export function readSetting(text: string): Heading | null {
  const name = TITLE.exec(text)?.[1];
  if (name) return whole({ kind: 'title', name }, field.name.safeParse(name).success, 'tooLong');

  const weeks = unique(text.match(/\d+/g) ?? []).map(Number);
  if (LIGHTER.test(text)) return whole({ kind: 'lighterWeeks', weeks }, fitsWeeks(weeks), 'outOfRange');
  return LENGTH.test(text) ? whole({ kind: 'weeks', weeks: Number(weeks[0]) }, fitsWeeks(weeks), 'outOfRange') : null;
}

/** A plan repeats its days, so it can hold "Weeks 1-4" but not a second week that differs. */
export function readWeek(text: string): (Heading & { week: number }) | null {
  const match = WEEK.exec(text);
  if (!match) return null;

  const week = Number(match[1]);
  const weeks = Number(match[2]) - week + 1;
  return {
    week,
    meanings: [fitsWeeks([weeks]) ? { kind: 'weeks', weeks } : { kind: 'heading' }],
    rest: text.slice(match[0].length),
  };
}

function prescribes(text: string): boolean {
  const tokens = readTokens(text);
  // A time of day is part of the heading.
  return (
    schemeStart(tokens) >= 0 ||
    tokens.some(
      (token) => token.values.length > 2 || (is(token, 'amount', 'load') && !!token.unit && !token.text.includes(':')),
    )
  );
}

/** "Day 2 – Upper" and "Monday:", or with `byFocus` also "Upper body". */
export function readDay(text: string, byFocus: boolean): Heading | null {
  const planned = PLANNED.exec(text);
  const heading = planned ? text.slice(0, planned.index) : text;
  const numbered = NUMBERED_DAY.exec(heading);
  const match = numbered ?? NAMED_DAY.exec(heading) ?? (byFocus ? FOCUS_DAY.exec(heading) : null);
  if (!match) return null;

  const [prefix, label = ''] = match;
  const after = heading.slice(prefix.length).replace(/:$/, '');
  if (!isQuoted(after) && prescribes(after.replace(/\d+[/-]\d+[/-]\d{4}|\d{4}-\d+-\d+/, ''))) {
    return {
      meanings: [{ kind: 'day', name: label, plannedMin: null, plannedRpe: null }],
      rest: text.slice(prefix.length),
    };
  }

  const name =
    numbered && after ? unquoted(after.replace(/^\((.+)\)$/, '$1')) : after ? heading.replace(/:$/, '') : label;
  const [plannedMin = null, plannedRpe = null] = [1, 2].map((group) =>
    planned?.[group] ? Number(planned[group]) : null,
  );
  const inRange =
    field.minutes.nullable().safeParse(plannedMin).success && field.rating.nullable().safeParse(plannedRpe).success;
  const saysMore = !isQuoted(after) && instructs(after);
  if (inRange && !saysMore && field.name.safeParse(name).success)
    return { meanings: [{ kind: 'day', name, plannedMin, plannedRpe }], rest: '' };
  return {
    meanings: [{ kind: 'day', name: label.slice(0, field.NAME_LENGTH), plannedMin: null, plannedRpe: null }],
    rest: '',
    problem: saysMore ? 'noField' : inRange ? 'tooLong' : 'outOfRange',
  };
}

/** A part of a day, such as "Warm-up", which a plan does not record. */
export function readSection(text: string, emphasised: boolean): Heading | null {
  const prefix = (SECTION.exec(text) ?? FOCUS_DAY.exec(text))?.[0];
  const rest = text.slice(prefix?.length ?? text.length);
  // In "Core: 3x30s" the heading is the only name there is.
  if (prefix)
    return rest && !readTokens(rest).some((token) => is(token, 'word'))
      ? null
      : { meanings: [{ kind: 'heading' }], rest };
  return emphasised && !instructs(text) && ![MOVEMENT, DOSAGE, /\d/].some((pattern) => pattern.test(text))
    ? { meanings: [{ kind: 'heading' }], rest }
    : null;
}

/** "Superset:", "Circuit x3" and "3 rounds of". */
export function readGroup(text: string): Heading | null {
  const match = GROUP.exec(text);
  if (!match) return null;

  const rounds = match.slice(1).find(Boolean);
  return { meanings: [{ kind: 'group', rounds: rounds ? Number(rounds) : null }], rest: text.slice(match[0].length) };
}
