import { instructs, readDay, readGroup, readSection, readSetting, readWeek, titled, type Heading } from './headings';
import { takeRest } from './modifiers';
import { addCue, addExercises, addRest, leaveFinishedGroup, newOutline, startDay, type Outline } from './outline';
import { readTokens } from './quantities';
import { readExercises } from './readExercises';
import type { FlagReason, LineMeaning, PlanReading, ReadLine } from './reading';
import { readRows, type Row } from './rows';
import { is } from './tokens';
import { MOVEMENT } from './vocabulary';

export const MAX_PLAN_TEXT_KB = 100;

const SUPERSET_LABEL = /^([a-t]\d\d?|\d\d?[a-h])(?:[.):] ?| [–—-] | )/i;
const TITLE_WORDS =
  /plan\b|program|block(?! jump)|phase|cycle|season|strength|training|workout|gym|team|squad|\bu\d\d\b/i;
const SMALL_TALK = /^(?:hi|hey|hello|dear|good|thanks?)\b|[?!]$/i;

type Reading = Pick<ReadLine, 'meanings' | 'flag'>;

/** As UTF-8, in which no character takes less than a byte. */
export function isPlanTextTooLarge(text: string): boolean {
  const limit = MAX_PLAN_TEXT_KB * 1024;
  return text.length > limit || new TextEncoder().encode(text).length > limit;
}

function readWeekIn(outline: Outline, text: string): Heading | null {
  const heading = readWeek(text);
  if (!heading) return null;

  const isLater = outline.hasExercises && heading.week !== outline.week;
  outline.week = heading.week;
  if (!isLater) return heading;
  outline.dayCell = null;
  const name = text.slice(0, text.length - heading.rest.length).replace(/\D+$/, '');
  return {
    meanings: [{ kind: 'day', name, plannedMin: null, plannedRpe: null }],
    rest: heading.rest,
    problem: 'laterWeek',
  };
}

function readDayIn(outline: Outline, text: string): Heading | null {
  const labelled = readDay(text, false);
  outline.labelsDays ||= labelled !== null;
  return labelled ?? (outline.labelsDays ? null : readDay(text, true));
}

function readDayCell(outline: Outline, cell: string | undefined): Heading | null {
  if (!cell || cell === outline.dayCell) return null;
  outline.dayCell = cell;
  const heading = readDay(cell, true) ?? readDay(`Day ${cell}`, false);
  return heading?.rest === '' ? heading : readDay(`Day 1: "${cell.replace(/"/g, '')}"`, false);
}

/** Reads the headings that a row begins with, as in "Week 1, Monday: 3 rounds of …", and moves the outline on. */
function readHeadings(outline: Outline, row: Row): Heading {
  const found = [
    row.week ? readWeekIn(outline, row.week.replace(/^\D*/, 'Week ')) : null,
    readDayCell(outline, row.day),
  ];
  let rest = row.content;
  for (const read of [
    (text: string) => readWeekIn(outline, text),
    (text: string) => readDayIn(outline, text),
    (text: string) => (readGroup(text) ? null : readSection(text, row.emphasised)),
    readGroup,
  ]) {
    const heading: Heading | null = rest ? read(rest) : null;
    found.push(heading);
    rest = heading?.rest ?? rest;
  }

  const meanings = found.flatMap((heading) => heading?.meanings ?? []);
  for (const meaning of meanings) {
    if (meaning.kind === 'day') startDay(outline, row.line, meaning);
    outline.group = meaning.kind === 'group' ? { heading: row, rounds: meaning.rounds, members: [] } : null;
  }
  return { meanings, rest, problem: found.find((heading) => heading?.problem)?.problem };
}

/** A cue or a rest on a line of its own. */
function readAddition(outline: Outline, text: string): LineMeaning | FlagReason | null {
  const cue = /^(?:cue|note|tip)s?: ?(.+)/i.exec(text)?.[1];
  if (cue) return addCue(outline, cue);
  if (!/rest|recovery|break|between/i.test(text)) return null;

  const { value, left, flag } = takeRest(readTokens(text));
  if (!left.every((token) => is(token, 'break'))) return null;
  return value === null ? (flag?.reason ?? null) : addRest(outline, value);
}

function fromHeading({ meanings, problem }: Heading, row: Row): Reading {
  return { meanings, flag: problem ? { reason: problem, quote: row.content } : null };
}

function readRow(outline: Outline, row: Row, usesPounds: boolean): Reading {
  if (row.isHeader) return { meanings: [{ kind: 'columns' }], flag: null };
  const setting = readSetting(row.content);
  if (setting) return fromHeading(setting, row);

  const addition = readAddition(outline, row.content);
  if (typeof addition === 'string') return { meanings: [], flag: { reason: addition, quote: row.content } };
  if (addition) return { meanings: [addition], flag: null };

  leaveFinishedGroup(outline, row);
  const heading = readHeadings(outline, row);
  const above = fromHeading(heading, row);
  if (!heading.rest) return above;

  const [prefix = '', label] = SUPERSET_LABEL.exec(heading.rest) ?? [];
  const rounds = outline.group?.rounds ?? null;
  const { exercises, together, flag } = readExercises(heading.rest.slice(prefix.length), { rounds, usesPounds });
  const headless = flag && /^\D+[\t,; ]\d+[\t,; ]+\d+(?:$|[\t,; ])/.test(row.content);

  return {
    meanings: [...above.meanings, ...addExercises(outline, row, exercises, { label, together })],
    flag: above.flag ?? (headless ? { ...flag, reason: 'noHeader' } : flag),
  };
}

/** A row above the plan that prescribes nothing, and that its words or its place mark as a title. */
function isTitle(row: Row, next: Row | undefined, aboveTable: boolean): boolean {
  const { content } = row;
  if (!next || !content || SMALL_TALK.test(content)) return false;
  if (readSetting(content) ?? readDay(content, !aboveTable) ?? readGroup(content) ?? readSection(content, false))
    return false;

  const tokens = readTokens(content);
  const week = readWeek(content);
  if (week && (!week.rest || readDay(week.rest, true))) return false;
  if (tokens.some((token) => is(token, 'times', 'rest') || (token.unit && !token.text.includes(':')))) return false;

  const standsApart = aboveTable || row.emphasised || next.afterBlank || readDay(next.content, false) !== null;
  const readsLikeOne = TITLE_WORDS.test(content);
  // "Squat programme" is a title, but "Back squat" is an exercise that lacks its sets.
  return !instructs(content) && (MOVEMENT.test(content) ? standsApart && readsLikeOne : standsApart || readsLikeOne);
}

/** A group's heading with nothing under it, such as a closing "3 rounds", may be meant for the lines above. */
function flagEmptyGroups(lines: readonly ReadLine[]): void {
  for (const [index, line] of lines.entries()) {
    const next = lines[index + 1];
    const isFollowed =
      next && (next.flag !== null || ['exercise', 'rest', 'columns'].includes(next.meanings[0]?.kind ?? ''));
    if (line.meanings.at(-1)?.kind === 'group' && !isFollowed)
      line.flag ??= { reason: 'unclearScope', quote: line.text.trim() };
  }
}

function readLines(text: string, outline: Outline): ReadLine[] {
  const usesPounds = /(?<![a-z])(?:lbs?|pounds?)\b|\d#/i.test(text);
  const rows = readRows(text, usesPounds);
  const header = rows.findIndex(({ isHeader }) => isHeader);
  let named = false;

  const lines = rows.map((row, index): ReadLine => {
    const aboveTable = index < header;
    const mayBeTitle = outline.days.length === 0 && (aboveTable || !named);
    let reading: Reading;
    if (!mayBeTitle || !isTitle(row, rows[index + 1], aboveTable)) reading = readRow(outline, row, usesPounds);
    else if (named) reading = { meanings: [{ kind: 'heading' }], flag: null };
    else reading = fromHeading(titled(row.content.replace(/:$/, '')), row);

    named ||= reading.meanings[0]?.kind === 'title';
    return {
      line: row.line,
      lastLine: row.lastLine,
      text: row.text,
      meanings: reading.meanings,
      flag: row.flag ?? reading.flag,
    };
  });
  flagEmptyGroups(lines);
  return lines;
}

/**
 * Reads a plan from a message or from spreadsheet cells. Lines count from 1.
 *
 * Nothing is guessed: a line yields items only when every token of it has one meaning, and is a problem otherwise.
 */
export function readPlanText(text: string): PlanReading {
  if (isPlanTextTooLarge(text)) {
    return { items: [], problems: [{ line: 1, reason: 'tooLarge', quote: '', text: '' }], lines: [], days: [] };
  }

  const outline = newOutline();
  const lines = readLines(text, outline);
  return {
    items: lines.flatMap(({ meanings, flag }) =>
      meanings.flatMap((meaning) => (meaning.kind === 'exercise' && !flag ? meaning.item : [])),
    ),
    problems: lines.flatMap(({ line, flag, text: written }) => (flag ? { line, ...flag, text: written } : [])),
    lines,
    days: outline.days,
  };
}
