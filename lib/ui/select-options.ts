/** Returns the picker option for a process, a role or a step. */
export function buildSelectOption({ id, name }: { id: string; name: string }): { value: string; label: string } {
  return { value: id, label: name };
}
