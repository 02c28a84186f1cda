import type { LibraryAsset, PhotoLibrary } from './photoTypes';
import { redrawnExtension } from './redrawnExtension';
import { chooseFiles, originalOf } from './web/chooseFiles';
import { drawPicture } from './web/drawPicture';
import { readFileFacts, type FileFacts } from './web/fileFacts';

/** The files chosen since the page loaded stand in for a library. */
const chosen = new Map<string, LibraryAsset & FileFacts & { file: File }>();

async function takeIn(file: File): Promise<void> {
  const facts = await readFileFacts(file);
  const id = JSON.stringify([file.name, file.size, facts.captureTs]);
  const previewUri =
    chosen.get(id)?.previewUri ??
    URL.createObjectURL(
      await drawPicture(file, facts.kind, redrawnExtension(file.name))
    );
  chosen.set(id, { ...facts, id, file, previewUri });
}

export const deviceLibrary: PhotoLibrary = {
  limitedWording: {
    text: 'In the browser, the files that you choose are your library.',
    action: 'Choose files',
  },
  access: async () => 'limited',
  requestAccess: async () => undefined,
  async chooseMore() {
    let unreadableCount = 0;
    for (const file of await chooseFiles('disk'))
      await takeIn(file).catch(() => (unreadableCount += 1));
    return unreadableCount;
  },
  watch: () => () => undefined,
  list: async (fromTs, toTs) =>
    [...chosen.values()]
      .filter(({ captureTs }) => captureTs >= fromTs && captureTs <= toTs)
      .sort((a, b) => a.captureTs - b.captureTs),
  placeOf: async (id) => chosen.get(id)?.place ?? null,
  captureTsOf: async (id) => chosen.get(id)?.captureTs ?? null,
  open: async (id) => originalOf(chosen.get(id)!.file),
};
