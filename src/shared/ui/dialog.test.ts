import { confirm, tell, useOpenQuestion } from './dialog';

function dismissAll() {
  const titles = [];
  for (let open; (open = useOpenQuestion.getState()); open.answer(null))
    titles.push(open.title);
  return titles;
}

test('no message hides another, and a repeated one shows once', () => {
  void tell('Could not tidy up', 'EIO');
  void tell('Could not tidy up', 'EIO');
  void tell('Backup restored', 'All is back.');
  expect(dismissAll()).toEqual(['Could not tidy up', 'Backup restored']);
});

test('a question is dismissed by what comes after it', async () => {
  const stop = confirm({
    title: 'Stop?',
    detail: '',
    label: 'Stop',
    dismissLabel: 'Keep going',
  });
  expect(useOpenQuestion.getState().dismissLabel).toBe('Keep going');
  void tell('Backup restored', 'All is back.');
  expect(await stop).toBe(false);
  expect(dismissAll()).toEqual(['Backup restored']);
});
