/** Null, undefined, whitespace and an empty array are blank. Zero and `false` are not. */
export function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  // An absent key that objects inherit, such as "constructor", is read as the inherited member.
  if (typeof value === 'function' || value === Object.prototype) return true;
  return value === null || value === undefined || (Array.isArray(value) && value.length === 0);
}
