import { planItemSchema } from '../plans/records';
import { valuesPerSet } from './quantities';
import { isFlag, type LineFlag, type ReadExercise } from './reading';
import { flagOn, is, type Token } from './tokens';
import { ONE_SIDED } from './vocabulary';

/** A value, and the tokens that remain once its own are gone. */
interface Taken<Value> {
  value: Value;
  left: Token[];
  flag?: LineFlag;
}

/** Below this, "rest 2" is more likely to be minutes. */
const SHORTEST_BARE_REST_SEC = 15;

const STEP_UNITS = new Map(Object.entries({ weightKg: 'kg', percent: 'percent', reps: 'reps', seconds: 'seconds' }));

// Nobody rests for metres.
const isRestMinutes = (token: Token): boolean => /\d ?m$/.test(token.text) && token.values.every((value) => value <= 5);
const isDuration = (token: Token): boolean => token.unit?.field === 'seconds' || isRestMinutes(token);

function restLength(tokens: readonly Token[], at: number): Token | undefined {
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  if (after && (isDuration(after) || is(after, 'bare')) && !is(tokens[at + 2], 'times')) return after;
  return before && isDuration(before) && !is(tokens[at - 2], 'times') ? before : undefined;
}

export function takeRest(tokens: Token[]): Taken<number | null> {
  const at = tokens.findIndex((token) => is(token, 'rest'));
  const keyword = tokens[at];
  if (keyword?.text === 'no rest') return { value: 0, left: tokens.filter((token) => token !== keyword) };

  const length = keyword && restLength(tokens, at);
  if (!length) return { value: null, left: tokens };

  const isOwn = (token?: Token): boolean =>
    token === keyword || token === length || !!token?.text.startsWith('between ');
  const left = tokens.filter((token, index) => !isOwn(is(token, 'at', 'and', 'plus') ? tokens[index + 1] : token));
  const values = valuesPerSet(length, 1);
  if (isFlag(values)) return { value: null, left, flag: values };

  const { data } = planItemSchema.shape.restSec.safeParse(Number(values[0]) * (isRestMinutes(length) ? 60 : 1));
  if (data === undefined) return { value: null, left, flag: flagOn('outOfRange', keyword, length) };
  if (is(length, 'bare') && data > 0 && data < SHORTEST_BARE_REST_SEC) {
    return { value: null, left, flag: flagOn('noUnit', keyword, length) };
  }
  return { value: data, left };
}

export function takeWeeklyStep(tokens: Token[]): Taken<ReadExercise['weeklyStep']> {
  const at = tokens.findIndex((token, index) => is(token, 'plus') && is(tokens[index + 2], 'perWeek'));
  const size = tokens[at + 1];
  if (at < 0 || !size) return { value: null, left: tokens };

  const left = [...tokens.slice(0, at), ...tokens.slice(at + 3)];
  const values = valuesPerSet(size, 1);
  if (isFlag(values)) return { value: null, left, flag: values };

  const unit = STEP_UNITS.get(size.unit?.field ?? '');
  const { data } = planItemSchema.shape.weeklyStep.safeParse({ unit, amount: values[0] });
  return data ? { value: data, left } : { value: null, left, flag: flagOn(unit ? 'outOfRange' : 'noUnit', size) };
}

export function takePerSide(tokens: Token[], name: string): Taken<boolean> {
  const at = tokens.findIndex((token) => is(token, 'perSide'));
  const [before, marker] = [tokens[at - 1], tokens[at]];
  const left = tokens.filter((token) => !is(token, 'perSide'));

  if (before?.unit?.field === 'weightKg' && marker && /side|e\/s/.test(marker.text) && !ONE_SIDED.test(name)) {
    return {
      value: false,
      left: left.filter((token) => !is(token, 'load', 'at')),
      flag: flagOn('sideOrWeight', before, marker),
    };
  }
  return { value: at >= 0, left };
}
