import { inRole, rolesOf, type Product, type Roles } from './products';
import { isRange, lacksUnit } from './quantities';
import type { LineFlag } from './reading';
import { flagOn, is, type Token } from './tokens';

/** Sets that are written together, such as "3x5 @ 60kg". An exercise has one block or several. */
export interface Block extends Roles {
  /** Further amounts of the same sets, as in "20m & 4s". */
  also: Token[];
  /** The load is one of two dumbbells. */
  pair?: Token[];
  products: Product[];
}

function loneRole({ lead, open }: Product, token: Token, block: Block | undefined, mayBeReps: boolean): Roles | null {
  if (is(token, 'load')) return { load: token };
  if (is(lead, 'plus')) return null;
  if (is(token, 'height')) return { height: token };
  if (is(lead, 'at')) return is(token, 'bare') ? inRole('load', token) : null;
  if (!is(token, 'bare')) return is(token, 'sets') ? { sets: token } : { amount: token };

  if (open || (is(lead, 'times') && block?.amount)) return inRole('sets', token);
  const isList = token.values.length > 2 || (token.values.length === 2 && !isRange(token) && !!block?.load);
  return mayBeReps || isList || is(lead, 'times') || (block?.sets && !block.amount) ? inRole('amount', token) : null;
}

function isDumbbellPair({ lead, factors: [count, load, more] }: Product, block: Block): boolean {
  const complete = !!block.sets && !!block.amount && !block.load;
  return complete && count?.text === '2' && load?.unit?.field === 'weightKg' && !more && lead?.text !== 'then';
}

const factorsOf = (blocks: readonly Block[]): Token[] =>
  blocks.flatMap(({ products }) => products.flatMap(({ factors }) => factors));

/** Alone, "3x20kg" may be sets or reps. In "10x60kg, 8x70kg" the numbers can only be reps. */
function isLoneCountOfWeight([block, another]: readonly Block[]): boolean {
  const [count, load] = block?.products[0]?.factors ?? [];
  return !another && !block?.sets && is(count, 'bare') && is(load, 'load');
}

/** The "60s" of "3x10 60s" does not: it may be a rest. */
function standsAlone({ sets, amount, load, height, products }: Block): boolean {
  return !!amount && (!!(sets ?? load ?? height) || !!products[0]?.lead?.text.startsWith('set '));
}

function problemBetween(blocks: readonly Block[]): LineFlag | null {
  const [first, ...others] = blocks;
  const stray = blocks.find((block) => !standsAlone(block));
  if (stray) return flagOn('ambiguous', ...factorsOf([stray]));

  const counted = blocks.filter(({ sets }) => sets);
  // In "3x10 @ 60, 8 @ 70, 6 @ 80" the three may count all the sets, and "31x1" after "3x5" may be a tempo.
  const countsAll = first?.sets?.values[0] === blocks.length && others.every(({ sets }) => !sets);
  const countsSome = counted.length < blocks.length && counted.some(({ products }) => products.some(isSetCount));
  const mixesOrders = blocks.some(
    ({ load, products }) => load && lacksUnit(load) && load.start === products[0]?.factors[0]?.start,
  );
  if (countsAll || countsSome || (mixesOrders && counted.length > 0)) return flagOn('ambiguous', ...factorsOf(blocks));

  const loaded = blocks.filter(({ load }) => load).length;
  return loaded > 0 && loaded < blocks.length ? flagOn('partlyLoaded', ...factorsOf(blocks)) : null;
}

function isSetCount({ factors, open }: Product): boolean {
  return factors.length === 1 && (open || is(factors[0], 'sets'));
}

/** Gathers products into blocks: one that repeats a role starts the next. In a circuit a lone number is reps. */
export function readBlocks(products: readonly Product[], inCircuit: boolean): Block[] | LineFlag {
  const blocks: Block[] = [];

  for (const [index, product] of products.entries()) {
    const { lead, factors } = product;
    const [only, second] = factors;
    const block = blocks.at(-1);

    if (block && isDumbbellPair(product, block)) Object.assign(block, { load: second, pair: factors });
    else if (block?.amount && only?.kind === 'amount' && !second && is(lead, 'and')) block.also.push(only);
    else {
      const awaitsAmount = !block?.amount || !!block.load;
      const mayBeReps = awaitsAmount && (inCircuit || is(products[index + 1]?.lead, 'at'));
      const roles = only && !second ? loneRole(product, only, block, mayBeReps) : rolesOf(factors);
      if (!roles) return flagOn(second || only?.unit ? 'ambiguous' : 'noUnit', ...factors);
      if (second && (product.open || is(lead, 'times') || (is(lead, 'at') && block)))
        return flagOn('ambiguous', ...factors);

      if (block && Object.keys(roles).every((role) => !(role in block)))
        Object.assign(block, roles).products.push(product);
      else blocks.push({ ...roles, also: [], products: [product] });
    }
  }

  const [count, ...listed] = products;
  if (blocks.length > 1 && count && isSetCount(count) && count.factors[0]?.values[0] === blocks.length) {
    if (blocks.slice(1).every(({ sets }) => !sets)) return readBlocks(listed, inCircuit);
  }
  if (isLoneCountOfWeight(blocks)) return flagOn('ambiguous', ...factorsOf(blocks));
  return (blocks.length > 1 && problemBetween(blocks)) || blocks;
}
