import { execFileSync } from 'node:child_process';

const LOCATION_TAG = /GPS|Locat|Latitude|Longitude|City|Country/i;

/** The names of the tags that tell of a place, embedded files and timed tracks included. */
export function locationTags(path: string): string[] {
  const [tags] = JSON.parse(
    execFileSync('exiftool', ['-json', '-a', '-u', '-ee3', '-G1', path], {
      encoding: 'utf8',
    })
  );
  return Object.keys(tags).filter((name) => LOCATION_TAG.test(name));
}

export function writeTags(
  path: string,
  tags: Record<string, string | number>
): void {
  const assignments = Object.entries(tags).map(
    ([name, value]) => `-${name}=${value}`
  );
  execFileSync('exiftool', ['-q', '-overwrite_original', ...assignments, path]);
}
