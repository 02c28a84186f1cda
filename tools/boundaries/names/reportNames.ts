import type { CheckedName } from './spelling';

/** Prints what a person should read after a build: each change, and each name that has one source. */
export function reportNames(
  layers: Record<string, CheckedName[]>,
  before: Map<string, string>
): void {
  for (const [layer, names] of Object.entries(layers)) {
    const changed = names.filter(({ id, name }) => before.get(id) !== name);
    const doubtful = names.filter(({ isConfirmed }) => !isConfirmed);
    console.log(
      `${layer}: ${names.length} names, ${names.length - doubtful.length} confirmed, ${changed.length} changed`
    );
    for (const { id, name } of changed)
      console.log(`  changed ${id}: ${before.get(id)} → ${name}`);
    for (const { id, name } of doubtful)
      console.log(`  unconfirmed ${id}: ${name}`);
  }
}
