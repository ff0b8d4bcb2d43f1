/** A string matches a whole accessible name, or a row's name up to the comma before its detail. */
export function createNamePattern(name: string | RegExp) {
  if (name instanceof RegExp) return name;
  return new RegExp(`^${name.replace(/[.+?()]/g, '\\$&')}(, |$)`);
}
