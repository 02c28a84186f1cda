import { createAtlas, type Atlas, type ReadBoundaryFile } from './atlas';

let readFile: ReadBoundaryFile = () =>
  Promise.reject(new Error('The region boundaries were not provided.'));
let atlas = createAtlas(readFile);

/** Says how this platform reads the bundled files. */
export function provideBoundaries(read: ReadBoundaryFile): void {
  if (read !== readFile) atlas = createAtlas((readFile = read));
}

/** One for the whole process, since the files never change while it runs. */
export const bundledAtlas = (): Atlas => atlas;
