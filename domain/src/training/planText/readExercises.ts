import { field } from '../../common';
import { cueSchema } from '../exercises/records';
import { takePerSide, takeRest, takeWeeklyStep } from './modifiers';
import { isQuoted, schemeStart, takeName, unquoted } from './names';
import { readTokens } from './quantities';
import type { LineFlag, ReadExercise } from './reading';
import { readSets, type Surroundings } from './readSets';
import { flagOn, is, isQuantity, isWord, textOf, type Token } from './tokens';
import { DOSAGE, INSTRUCTION, MOVEMENT } from './vocabulary';

const LIST_BREAKS = [',', ';', '|', '/', '.', '·', '•', 'then'];
const REMARK_BREAKS = ['(', '[', '-', '.'];

/** What follows "Cue:", or a remark in brackets or after a dash that has no say in how much is done. */
function takeCue(tokens: Token[]): { cue: string; left: Token[] } {
  if (is(tokens.at(-1), 'cue')) {
    return { cue: textOf(tokens.slice(-1)).replace(/^(?:\w+ ?:|\/\/) ?/, ''), left: tokens.slice(0, -1) };
  }

  const start = tokens.findIndex(isWord);
  const remark = tokens.slice(start);
  const cue = textOf(remark.filter((token) => !is(token, 'break')));
  const isRemark =
    REMARK_BREAKS.includes(tokens[start - 1]?.text ?? '') &&
    remark.every((token) => is(token, 'word', 'break', 'and', 'at')) &&
    ![/\d/, DOSAGE, INSTRUCTION, MOVEMENT].some((pattern) => pattern.test(cue));
  return isRemark ? { cue, left: tokens.slice(0, start) } : { cue: '', left: tokens };
}

function problemWithName(name: readonly Token[]): LineFlag | undefined {
  const text = textOf(name);
  if (!field.name.safeParse(unquoted(text)).success) return flagOn(unquoted(text) ? 'tooLong' : 'noName', ...name);
  if (isQuoted(text)) return undefined;

  const stray = name.find(
    (token, index) =>
      is(token, 'other', 'perSide', 'perHand', 'perWeek', 'rest') ||
      (is(token, 'load') && token.unit) ||
      (isQuantity(token) && LIST_BREAKS.includes(name[index + 1]?.text ?? '')),
  );
  if (stray) return flagOn('noField', stray);
  const movements = text.split(/[,/+&]| and /).filter((part) => MOVEMENT.test(part));
  if (movements.length > 1 && !/clean|snatch|curl/i.test(text)) return flagOn('severalNames', ...name);

  const instruction = INSTRUCTION.exec(text);
  return instruction ? { reason: 'noField', quote: text.slice(instruction.index) } : undefined;
}

function readExercise(tokens: Token[], around: Surroundings): { exercise?: ReadExercise; flag?: LineFlag } {
  if (!tokens.some(isQuantity)) return { flag: flagOn('noSets', ...tokens) };

  const named = takeName(tokens);
  const unnamed = problemWithName(named.name);
  if (unnamed) return { flag: unnamed };

  const name = unquoted(textOf(named.name));
  const rest = takeRest(named.left);
  const step = takeWeeklyStep(rest.left);
  const side = takePerSide(step.left, name);
  const { cue, left } = takeCue(side.left);
  const { sets, converted, flag } = readSets(left, name, around);

  const imperial = tokens.filter(({ unit }) => unit?.imperial).map((token) => textOf([token]));
  const longCue: LineFlag | undefined = cueSchema.safeParse(cue).success
    ? undefined
    : { reason: 'tooLong', quote: cue };
  const exercise = {
    name,
    perSide: side.value,
    sets,
    restSec: rest.value,
    weeklyStep: step.value,
    cue,
    converted: converted.length > 0 ? converted : imperial,
  };
  return {
    exercise: sets.length > 0 ? exercise : undefined,
    flag: flag ?? side.flag ?? rest.flag ?? step.flag ?? longCue,
  };
}

/** Cuts a line wherever both sides have a name and sets of their own. Each later part begins with its separator. */
function splitExercises(tokens: readonly Token[], inCircuit: boolean): Token[][] {
  const phrases: Token[][] = [[]];
  let counts = false;
  for (const token of tokens) {
    const cuts: boolean = is(token, 'and', 'plus') ? counts : LIST_BREAKS.includes(token.text);
    if (cuts) phrases.push([]);
    phrases.at(-1)?.push(token);
    counts = isQuantity(token) || (counts && !cuts);
  }

  const parts: Token[][] = [];
  let [named, dosed] = [false, false];
  for (const phrase of phrases) {
    const hasName = phrase.some(isWord);
    const hasSets = inCircuit ? phrase.some(isQuantity) : schemeStart(phrase) >= 0;
    const standsAlone = hasName && hasSets && !isQualifier(phrase);
    if (parts.length === 0 || (named && dosed && standsAlone)) parts.push([]);
    parts.at(-1)?.push(...phrase);
    named ||= hasName;
    dosed ||= hasSets || phrase.some((token) => is(token, 'amount'));
  }
  return parts;
}

/** The words of "then 2x8 lighter" describe more sets of the same exercise. */
function isQualifier(phrase: readonly Token[]): boolean {
  const words = textOf(phrase.filter(isWord));
  return (
    !MOVEMENT.test(words) &&
    [DOSAGE, INSTRUCTION, /^(?:warm|pause|slow|fast|explosive)\S*(?: up)?$/i].some((pattern) => pattern.test(words))
  );
}

export interface ExerciseLine {
  /** With a flag, only what is certain of them. */
  exercises: ReadExercise[];
  /** They are joined by "+" or "superset with". */
  together: boolean;
  flag: LineFlag | null;
}

/** Reads a line as one or more exercises. A token that finds no place in one flags the line. */
export function readExercises(line: string, around: Surroundings): ExerciseLine {
  const [first = [], ...others] = splitExercises(readTokens(line), around.rounds !== null);
  const outcomes = [first, ...others.map((part) => part.slice(1))].map((tokens) => readExercise(tokens, around));
  const joined = others.filter(([separator]) => is(separator, 'plus')).length;
  const partlyJoined: LineFlag | null =
    joined > 0 && joined < others.length ? { reason: 'ambiguous', quote: line } : null;

  return {
    exercises: outcomes.flatMap(({ exercise }) => exercise ?? []),
    together: joined > 0 && !partlyJoined,
    flag: outcomes.find(({ flag }) => flag)?.flag ?? partlyJoined,
  };
}
