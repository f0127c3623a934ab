import { NOW } from '@drehpunkt/domain/test/fixtures';
import { createFunctions } from '../../src/createFunctions';
import { createServiceContext, type ServiceContext } from '../../src/services/context';
import { app } from './testProject';

/** The real handlers and services on the emulators, with in-memory integrations and a manual clock. */
export function createTestBackend(overrides: Partial<ServiceContext> = {}) {
  const sentMails = [];
  const sentPushes = [];
  const enqueuedEvents = [];
  const mediaFiles = new Map();

  const context: ServiceContext = {
    ...createServiceContext(app, {
      signInSecret: 'test-secret',
      mailSender: { sendMail: async (message) => void sentMails.push(message) },
      pushSender: {
        register: async () => {},
        send: async (userId, type, payload) => void sentPushes.push({ userId, type, payload }),
      },
      mediaStore: {
        upload: async (file, path) => void mediaFiles.set(path, file),
        getUrl: async (path) => `https://media.example/${path}`,
        delete: async (path) => void mediaFiles.delete(path),
      },
    }),
    notificationQueue: { enqueueEvent: async (event) => void enqueuedEvents.push(event) },
    now: NOW,
    ...overrides,
  };
  const functions = createFunctions(() => ({ ...context }));

  return {
    context,
    functions,
    sentMails,
    sentPushes,
    enqueuedEvents,
    mediaFiles,
    /** `userId` is `null` for a guest. */
    callFunction(name: string, userId: string | null, data: unknown = {}, headers = {}) {
      return functions[name].run({ data, auth: userId ? { uid: userId } : undefined, rawRequest: { headers } });
    },
    runSchedule(name: string) {
      return functions[name].run({ scheduleTime: context.now.toISOString() });
    },
    advanceClock(durationMs: number) {
      context.now = new Date(context.now.getTime() + durationMs);
    },
  };
}

export function expectErrorCode(call: Promise<unknown>, code: string) {
  return expect(call).rejects.toMatchObject({ details: { code } });
}
