import { onlineManager } from '@tanstack/react-query';
import { FunctionsError } from 'firebase/functions';
import { convertToAppError, runRequest } from '../../src/api/request';

afterEach(() => onlineManager.setOnline(true));

it('rejects with offline after 15 s without a response', async () => {
  const request = runRequest(() => new Promise(() => {}));

  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'offline' });
});

it('sends nothing without a connection', async () => {
  const sendRequest = jest.fn();
  onlineManager.setOnline(false);

  await expect(runRequest(sendRequest)).rejects.toMatchObject({ code: 'offline' });
  expect(sendRequest).not.toHaveBeenCalled();
});

it.each([
  ['failed-precondition', { code: 'handle-taken' }, 'handle-taken'],
  ['failed-precondition', { code: 'code-of-a-newer-server' }, 'internal'],
  ['internal', { code: 'internal' }, 'internal'],
  ['internal', undefined, 'offline'],
])('converts the status %s with the details %j to %s', (status, details, expected) => {
  expect(convertToAppError(new FunctionsError(status, status, details)).code).toBe(expected);
});
