import { createAppOnPhone, settle } from '@tools/support/phone/appOnPhone';

let app;

beforeEach(() => {
  app = createAppOnPhone('ios');
});
afterEach(() => app.dispose());

// JavaScript starts before the scene, so even a tap on the icon can begin in the background.
test.each([
  ['"always"', true],
  ['"while using"', false],
])(
  'with %s, always-on records once the scene is in front',
  async (_, always) => {
    app.phone.access.always = always;
    app.launch('active');
    await (await app.open()).service.setEveryday('on');

    app.launch('background');
    await app.open();
    expect(app.phone.task !== null).toBe(always);

    app.phone.moveTo('active');
    await settle();
    const fixes = app.walk(3);
    await app.phone.deliver(fixes);
    expect(await app.select('SELECT ts FROM points ORDER BY ts')).toEqual(
      fixes.map(({ ts }) => ({ ts }))
    );
  }
);
