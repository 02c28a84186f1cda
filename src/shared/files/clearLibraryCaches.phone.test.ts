import { installPhotoPhone } from '@tools/support/media/fakePhotoPhone';

test('on iOS the system’s copies of picked and filmed files go, and nothing else', () => {
  const phone = installPhotoPhone('ios');
  for (const path of [
    'tmp/com.example.fogmap-Inbox/walk.gpx',
    'tmp/capture-T0x1.tmp/capturedvideo.MOV',
    'tmp/71__5E2.MOV',
    'tmp/CFNetworkDownload.tmp',
  ])
    phone.writeFile(path, 'bytes');
  jest.requireActual('./clearLibraryCaches').clearSystemCopies();
  expect(phone.filesIn('tmp')).toEqual(['tmp/CFNetworkDownload.tmp']);
  phone.dispose();
});
