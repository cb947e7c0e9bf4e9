import { hasTicks, type WorkoutLog } from '@fifthset/domain';

/** A line of the exercise list: an exercise's id and its `heading`, its `footer` or the id of one of its rows. */
export type ListLine = `${string}/${string}`;

export function listLine(itemId: string, part: string): ListLine {
  return `${itemId}/${part}`;
}

export function readListLine(line: ListLine): { itemId: string; part: string } {
  const [itemId = '', part = ''] = line.split('/');
  return { itemId, part };
}

/** Plain strings, so that the list can tell cheaply that a tick or a keystroke has left its lines as they were. */
export function listLines({ items }: WorkoutLog): ListLine[] {
  return items.flatMap((item) => {
    const rowIds = item.rows.filter(({ done }) => done || !item.skipped).map(({ id }) => id);
    const parts = item.skipped && !hasTicks(item) ? ['footer'] : ['heading', ...rowIds, 'footer'];
    return parts.map((part) => listLine(item.id, part));
  });
}
