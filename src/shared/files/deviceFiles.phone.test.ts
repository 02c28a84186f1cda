import { withPhotoTrip } from '@tools/support/media/photoTrip';

describe.each(['ios', 'android'])('on %s', (os) => {
  let phone, kit;
  withPhotoTrip(os, (ready) => ({ phone, kit } = ready));

  test('the file store keeps cache/ apart, and leaves other caches alone', async () => {
    const { files } = kit;
    phone.writeFile('Caches/font.ttf', '');
    for (const text of ['a longer text', 'abcdef']) {
      const writer = await files.create('cache/a/b.bin');
      await writer.write(Buffer.from(text));
      await writer.close();
    }
    expect([...(await files.read('cache/a/b.bin', 4, 9))]).toEqual([101, 102]);
    expect(await files.list('cache')).toEqual(['cache/a/b.bin']);
    expect(phone.filesIn('Documents')).toEqual([]);
    await files.move('cache/a/b.bin', 'media/c.bin');
    expect(await files.sizeBytes('media/c.bin')).toBe(6);
    for (const path of ['cache', 'media/c.bin', 'nothing'])
      await files.remove(path);
    expect(await files.sizeBytes('media/c.bin')).toBeNull();
    expect(phone.filesIn('.')).toEqual(['Caches/font.ttf']);
  });
});
