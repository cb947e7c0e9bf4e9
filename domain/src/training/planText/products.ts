import { MAX_SETS_PER_ITEM } from '../prescription';
import { is, isQuantity, withUnit, type Token } from './tokens';
import { KILOGRAMS, REPS, SETS } from './vocabulary';

/** Quantities joined by times signs, such as "3x5" or "@ 60kg". */
export interface Product {
  /** The sign or word that introduces it. */
  lead?: Token;
  factors: Token[];
  /** It ends on a times sign, as "3x" does. */
  open: boolean;
}

type Role = 'sets' | 'amount' | 'load' | 'height';
export type Roles = Partial<Record<Role, Token>>;

/** "12x3" may be reps × sets, or kilograms × reps. */
export const MOST_BARE_SETS = 10;
/** Up to here, the last number of "5x3x12" may be reps. */
const MOST_LIKELY_REPS = 15;

const BARE_UNITS = { sets: SETS, amount: REPS, load: KILOGRAMS };

/** The orders in which people multiply. The first that fits gives each factor its role. */
const ORDERS: [RegExp, Role[]][] = [
  [/^(bare|sets) (bare|amount)( bare| load)?$/, ['sets', 'amount', 'load']],
  [/^(bare|sets) (bare|amount) height$/, ['sets', 'amount', 'height']],
  [/^(amount bare|(bare|amount) sets)( load)?$/, ['amount', 'sets', 'load']],
  [/^load (bare|amount|amount bare|(bare|amount) sets)$/, ['load', 'amount', 'sets']],
  [/^load (sets (bare|amount)|bare amount)$/, ['load', 'sets', 'amount']],
  [/^(bare|amount) load( sets)?$/, ['amount', 'load', 'sets']],
  [/^height (bare|amount)$/, ['height', 'amount']],
];

/** The products up to the first token that can be no part of one. That and what follows it is `left`. */
export function readProducts(tokens: readonly Token[]): { products: Product[]; left: Token[] } {
  const products: Product[] = [];

  for (const [index, token] of tokens.entries()) {
    const [before, last] = [tokens[index - 1], products.at(-1)];
    if (isQuantity(token)) {
      if (last?.open && is(before, 'times')) Object.assign(last, { factors: [...last.factors, token], open: false });
      else products.push({ lead: isQuantity(before) ? undefined : before, factors: [token], open: false });
    } else if (last && is(token, 'times') && isQuantity(before)) {
      last.open = true;
    } else if (!is(token, 'break') && !(is(token, 'at', 'plus', 'and', 'times') && isQuantity(tokens[index + 1]))) {
      return { products, left: tokens.slice(index) };
    }
  }
  return { products, left: [] };
}

function isBeyond(limit: number, token: Token | undefined): boolean {
  return is(token, 'bare') && !!token?.values.some((value) => value > limit || !Number.isInteger(value));
}

/** Gives units to bare numbers that can mean only one thing. Null when they could mean two. */
function settled(factors: readonly Token[]): readonly Token[] | null {
  const [first, second, third] = factors;
  if (!first || !second) return factors;

  if (is(second, 'bare') || second.unit === REPS) {
    if (isBeyond(MAX_SETS_PER_ITEM, first)) return settled([withUnit(first, KILOGRAMS), ...factors.slice(1)]);
    if (isBeyond(MOST_BARE_SETS, first)) return null;
  }
  if (is(first, 'bare') && is(second, 'sets') && Number(first.values[0]) < Number(second.values[0])) return null;
  if (!third || !is(third, 'bare')) return factors;

  if (is(first, 'load'))
    return second.text === third.text ? [first, second, withUnit(third, SETS), ...factors.slice(3)] : factors;
  return isBeyond(MOST_LIKELY_REPS, third) ? factors : null;
}

/** What each of two or more factors stands for. Null when that is not certain. */
export function rolesOf(written: readonly Token[]): Roles | null {
  const factors = settled(written);
  const shape = factors?.map(({ kind }) => kind).join(' ') ?? '';
  const order = ORDERS.find(([pattern]) => pattern.test(shape))?.[1];
  if (!factors || !order) return null;

  return Object.assign({}, ...order.map((role, index) => factors[index] && inRole(role, factors[index])));
}

export function inRole(role: Role, token: Token): Roles {
  return { [role]: is(token, 'bare') && role !== 'height' ? withUnit(token, BARE_UNITS[role]) : token };
}
