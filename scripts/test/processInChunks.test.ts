import { setImmediate } from 'node:timers/promises';
import { processInChunks } from '../processInChunks';

it('processes each item once', async () => {
  const chunks = [];

  await processInChunks([1, 2, 3, 4, 5], 2, async (chunk) => void chunks.push(chunk));

  expect(chunks).toEqual([[1, 2], [3, 4], [5]]);
});

it('starts no further chunk after a failure', async () => {
  const processChunk = jest.fn(() => setImmediate()).mockRejectedValueOnce(new Error('Commit failed'));

  await expect(processInChunks([1, 2, 3, 4, 5, 6], 1, processChunk)).rejects.toThrow('Commit failed');
  await setImmediate();

  expect(processChunk).toHaveBeenCalledTimes(4);
});
