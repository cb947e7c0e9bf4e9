import { roundTo, unique } from '../../common';
import { MAX_SETS_PER_ITEM, percentSchema } from '../prescription';
import { setValueSchemas } from '../sets';
import { readBlocks, type Block } from './blocks';
import { readProducts } from './products';
import { isBodyweight, isRange, lacksUnit, valuesPerSet } from './quantities';
import { isFlag, type LineFlag, type ReadSet } from './reading';
import { flagOn, is, textOf, type Token } from './tokens';
import { ASSISTED, HIGH_REP, NOT_COUNTED, REPS } from './vocabulary';

/** What the rest of the text says about how to read a line. */
export interface Surroundings {
  /** The rounds of the circuit that the line is in. */
  rounds: number | null;
  /** Pounds appear somewhere, so a weight without a unit may not be kilograms. */
  usesPounds: boolean;
}

/** "@8" is how many coaches write RPE. */
const HIGHEST_RPE = 10;
/** Up to here, "3x1m" may be minutes. */
export const LONGEST_DOUBTFUL_METRES = 3;

const LIMITS = { ...setValueSchemas, percent: percentSchema };

/** "3-5-60" and "3,10,12" are sets, reps and weight sooner than the reps of three sets. */
function looksLikeColumns({ values }: Token, counted: boolean): boolean {
  const [first = 0] = values;
  const steps = values.slice(1).map((value, index) => ({ from: Number(values[index]), to: value }));
  if (steps.some(({ from, to }) => to > 3 * from && to > 15)) return true;

  const even = unique(steps.map(({ from, to }) => Math.abs(to - from))).length === 1;
  return !counted && first <= 6 && values.some((value) => value > first) && !even;
}

/** Many write "5x100" for five reps at 100 kg. */
function mayBeRepsByWeight({ sets, amount, load }: Block, name: string): boolean {
  if (!sets || !amount || load || !lacksUnit(sets) || !lacksUnit(amount) || HIGH_REP.test(name)) return false;
  const [count, reps] = [Number(sets.values[0]), Number(amount.values[0])];
  return reps > 30 || count * reps > 120;
}

function hasDoubtfulUnit({ text, values: [value = 0] }: Token, counted: boolean, name: string): boolean {
  if (/(?<!\d\d)\d ?m$/.test(text))
    return value <= LONGEST_DOUBTFUL_METRES || (!counted && value < 100 && !/carry|sprint|sled/i.test(name));
  if (/\d'$/.test(text)) return value > 10;
  // A lone "18:00" is when training starts.
  if (/:\d\d$/.test(text)) return !counted && value >= 5 * 60;
  return /^[\d.,/-]+$/.test(text) && value >= 10 && NOT_COUNTED.test(name);
}

function fieldPerSet(token: Token, setCount: number, times = 1): ReadSet[] | LineFlag {
  const field = token.unit?.field;
  if (!field) return [];

  const written = valuesPerSet(token, setCount);
  if (isFlag(written)) return written;
  const values = written.map((value) => roundTo(value * times, 2));
  if (unique(values).some((value) => !LIMITS[field].safeParse(value).success)) return flagOn('outOfRange', token);
  return values.map((value) => ({ [field]: value }));
}

function amountPerSet(amount: Token, setCount: number, counted: boolean, name: string): ReadSet[] | LineFlag {
  if (hasDoubtfulUnit(amount, counted, name)) return flagOn('noUnit', amount);
  if (lacksUnit(amount) && looksLikeColumns(amount, counted)) return flagOn('ambiguous', amount);
  if (amount.unit !== REPS || !isRange(amount)) return fieldPerSet(amount, setCount);

  const [reps = 0, repsMax = 0] = amount.values;
  if (reps >= repsMax) return flagOn('ambiguous', amount);
  if (amount.values.some((value) => !LIMITS.reps.safeParse(value).success)) return flagOn('outOfRange', amount);
  return Array.from({ length: setCount }, () => ({ reps, repsMax }));
}

function loadPerSet({ load, amount, pair }: Block, setCount: number, usesPounds: boolean): ReadSet[] | LineFlag {
  if (!load) return [];
  if (!load.unit)
    return Array.from({ length: setCount }, () => ({ unloaded: isBodyweight(load) ? 'bodyweight' : 'choice' }));

  const mayBeRpe =
    /(?:@|at) ?$/i.test(load.source.slice(0, load.start)) && load.values.every((value) => value <= HIGHEST_RPE);
  if (lacksUnit(load) && (usesPounds || mayBeRpe)) return flagOn('noUnit', load);
  // On a run or a hold, a plain percentage is effort.
  if (load.text.endsWith('%') && amount?.unit && amount.unit !== REPS) return flagOn('noField', load);
  return fieldPerSet(load, setCount, pair ? 2 : 1);
}

const isAdded = ({ products }: Block): boolean => products.some(({ lead }) => is(lead, 'plus'));

interface Outcome {
  sets: ReadSet[];
  flag?: LineFlag;
}

function setsOf(block: Block, name: string, { rounds, usesPounds }: Surroundings): Outcome {
  const { sets, amount, load, height, also, products } = block;
  const written = products.flatMap(({ factors }) => factors);
  if (sets && sets.values.length > 1) return { sets: [], flag: flagOn(isRange(sets) ? 'range' : 'ambiguous', sets) };

  const stated = sets?.values[0] ?? rounds;
  if ((rounds && stated !== rounds) || (!NOT_COUNTED.test(name) && mayBeRepsByWeight(block, name)))
    return { sets: [], flag: flagOn('ambiguous', ...written) };
  if (stated === null && (!amount || isRange(amount))) return { sets: [], flag: flagOn('noSets', ...written) };

  const setCount =
    stated ?? Math.max(1, amount?.values.length ?? 1, load?.joiner === ',' ? 1 : (load?.values.length ?? 1));
  if (!Number.isInteger(setCount) || setCount < 1 || setCount > MAX_SETS_PER_ITEM) {
    return { sets: [], flag: flagOn('outOfRange', ...written) };
  }

  const extras = height ? [...also, height] : also;
  const repeatsField = unique([amount, ...extras].map((token) => token?.unit?.field)).length <= extras.length;
  const parts = [
    amount ? amountPerSet(amount, setCount, stated !== null, name) : flagOn('noAmount', ...written),

    load?.unit && ASSISTED.test(name) && !isAdded(block)
      ? flagOn('noField', load)
      : loadPerSet(block, setCount, usesPounds),
    ...extras.map((token) => (repeatsField ? flagOn('ambiguous', token) : fieldPerSet(token, setCount))),
  ];
  return {
    sets: Array.from({ length: setCount }, (_, index) =>
      Object.assign({}, ...parts.map((part) => !isFlag(part) && part[index])),
    ),
    flag: parts.find(isFlag),
  };
}

/** The sets that the tokens prescribe. With a flag, `sets` holds only what is certain, which may be nothing. */
export function readSets(
  tokens: readonly Token[],
  name: string,
  around: Surroundings,
): Outcome & { converted: string[] } {
  const inEachHand = new Map<number, Token[]>();
  const { products, left } = readProducts(
    tokens.filter((token, index) => {
      const load = tokens[index - 1];
      return !(is(token, 'perHand') && load?.unit?.field === 'weightKg' && inEachHand.set(load.start, [load, token]));
    }),
  );
  const leftover = left.length > 0 ? flagOn('noField', ...left.filter((token) => !is(token, 'break'))) : undefined;

  const found = readBlocks(products, around.rounds !== null);
  if (isFlag(found)) return { sets: [], converted: [], flag: leftover ?? found };

  const blocks = found.map((block) => ({ ...block, pair: block.pair ?? inEachHand.get(block.load?.start ?? -1) }));
  const outcomes = blocks.map((block) => setsOf(block, name, around));
  const sets = outcomes.flatMap((outcome) => outcome.sets);
  if (blocks.length === 0) return { sets, converted: [], flag: leftover ?? flagOn('noSets', ...tokens) };
  if (blocks.length > 1 && around.rounds) return { sets: [], converted: [], flag: flagOn('ambiguous', ...tokens) };
  if (sets.length > MAX_SETS_PER_ITEM) return { sets: [], converted: [], flag: flagOn('outOfRange', ...tokens) };

  return {
    sets: outcomes.every((outcome) => outcome.sets.length > 0) ? sets : [],
    converted: blocks.flatMap(({ pair }) => (pair ? [textOf(pair)] : [])),
    flag: leftover ?? outcomes.find(({ flag }) => flag)?.flag,
  };
}
