function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/**
 * Returns a value equal to `next` in which every part that equals its counterpart in `previous` is
 * that same object. Both arguments are JSON-like: plain objects, arrays and primitives.
 */
export function shareStructure<Value>(previous: unknown, next: Value): Value {
  if (
    !isContainer(previous) ||
    !isContainer(next) ||
    Array.isArray(previous) !== Array.isArray(next)
  ) {
    return next;
  }

  const entries = Object.entries(next).map(
    ([key, value]) => [key, shareStructure(previous[key], value)] as const,
  );
  const isUnchanged =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, value]) => value === previous[key]);
  if (isUnchanged) return previous as Value;
  return (
    Array.isArray(next) ? entries.map(([, value]) => value) : Object.fromEntries(entries)
  ) as Value;
}
