import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useOpenQuestion } from './dialog';
import { useAction } from './useAction';

function renderAction(work) {
  const client = new QueryClient({
    defaultOptions: { mutations: { gcTime: Infinity } },
  });
  const { result } = renderHook(() => useAction<unknown>('Failed', work), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  /** With no render between them. */
  return async (...inputs) => {
    await act(async () => {
      inputs.forEach((input) => result.current.run(input));
      await new Promise((resolve) => setTimeout(resolve));
    });
    await waitFor(() => expect(result.current.busy).toBe(false));
  };
}

test('a double tap does the work once, and a later tap does it again', async () => {
  const work = jest.fn(async () => {});
  const tap = renderAction(work);
  await tap(undefined, undefined);
  expect(work).toHaveBeenCalledTimes(1);
  await tap(undefined);
  expect(work).toHaveBeenCalledTimes(2);
});

test('another wish is never dropped, even one that goes back to an earlier', async () => {
  const work = jest.fn(async () => {});
  const tap = renderAction(work);
  await tap({ on: true }, { on: true }, { on: false }, { on: true });
  expect(work.mock.calls).toEqual([
    [{ on: true }],
    [{ on: false }],
    [{ on: true }],
  ]);
});

test('work that failed is told of, and can be tried again', async () => {
  const work = jest.fn().mockRejectedValueOnce(new Error('No luck'));
  const tap = renderAction(work);
  await tap(undefined);
  expect(useOpenQuestion.getState()).toMatchObject({ detail: 'No luck' });
  await tap(undefined);
  expect(work).toHaveBeenCalledTimes(2);
});
