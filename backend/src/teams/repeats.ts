/** The club, team or subgroup that an earlier sending of the same request made. */
export function madeBy<T extends { requestId?: string }>(
  requestId: string | undefined,
  among: readonly T[],
): T | undefined {
  return requestId ? among.find((record) => record.requestId === requestId) : undefined;
}
