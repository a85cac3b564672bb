import { dehydrate, QueryClient } from '@tanstack/react-query';

import { createCachePersister } from './query-cache';

it.each([
  { dataLength: 1000, expectedWriteCount: 10 },
  { dataLength: 600_000, expectedWriteCount: 2 },
])(
  'writes $dataLength characters $expectedWriteCount times for 95 s of updates',
  async ({ dataLength, expectedWriteCount }) => {
    jest.useFakeTimers();
    const storage = { getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() };
    const persister = createCachePersister(storage);
    const queryClient = new QueryClient();
    queryClient.setQueryData(['positions'], 'x'.repeat(dataLength));

    for (let second = 0; second < 95; second += 1) {
      void persister.persistClient({
        buster: '',
        timestamp: 0,
        clientState: dehydrate(queryClient),
      });
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(storage.setItem).toHaveBeenCalledTimes(expectedWriteCount);
  },
);
