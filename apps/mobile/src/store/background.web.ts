/** A closed tab runs nothing: the next visit catches up. */
export function syncInBackground(): void {
  return undefined;
}
