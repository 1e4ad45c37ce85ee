export const MAX_PROCESS_NAME_LENGTH = 60;

/** Appends `suffix` to `name`, which is shortened by whole code points if the result would exceed the limit. */
export function buildCopyName(name: string, suffix: string): string {
  const stem = name.slice(0, MAX_PROCESS_NAME_LENGTH - suffix.length - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${stem.trimEnd()} ${suffix}`;
}
