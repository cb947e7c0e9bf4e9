export function insertedAt<T>(values: readonly T[], index: number, value: T): T[] {
  return [...values.slice(0, index), value, ...values.slice(index)];
}

export function movedTo<T>(values: readonly T[], from: number, to: number): T[] {
  const moved = [...values];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
