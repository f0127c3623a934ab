import { AppError } from '@drehpunkt/domain';
import { createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import { createVisitQueue } from '../../src/sync/visitQueue';
import { createVisitQueueStorage } from '../../src/sync/visitQueueStorage';
import { createVisitQueueStore } from '../../src/sync/visitQueueStore';

/**
 * The real queue between an in-memory device and an in-memory server. `faults` holds one entry per upcoming request:
 * `none`, `lostRequest`, `lostResponse`, or the error code with which the server refuses it.
 */
export function createQueueHarness() {
  const device = { rows: new Map(), fileNames: new Set(), userId: 'alice', isOnline: true };
  const server = { visits: new Map(), photoIds: new Set(), requestNames: [], faults: [] };
  let appProcess = { remainingStepCount: 0 };

  async function sendRequest(name, handleRequest) {
    server.requestNames.push(name);
    const fault = server.faults.shift() ?? 'none';
    if (fault === 'none') return handleRequest();
    if (fault === 'lostResponse') handleRequest();
    throw new AppError(fault.startsWith('lost') ? 'offline' : fault, fault);
  }

  function storePhoto({ uploadId }) {
    server.photoIds.add(`photo-${uploadId}`);
    return `photo-${uploadId}`;
  }

  function storeVisit(request) {
    if (!server.visits.has(request.id)) server.visits.set(request.id, request);
    return { earnedAchievementCodes: ['first-visit'], isPriceRefused: false };
  }

  /** Kills the previous app process and starts one that is killed after `stepLimit` I/O operations. */
  function launchApp(stepLimit = Infinity) {
    appProcess.remainingStepCount = 0;
    const currentProcess = { remainingStepCount: stepLimit };
    appProcess = currentProcess;

    function createStep(operation) {
      return async (...parameters) => {
        if (currentProcess.remainingStepCount-- <= 0) throw new Error('The app process was killed');
        return operation(...parameters);
      };
    }

    const storage = createVisitQueueStorage({
      getAllKeys: createStep(() => [...device.rows.keys()]),
      getItem: createStep((key) => device.rows.get(key)),
      setItem: createStep((key, value) => device.rows.set(key, value)),
      removeItem: createStep((key) => device.rows.delete(key)),
    });
    const photoFiles = {
      listFileNames: createStep(() => [...device.fileNames]),
      deleteFile: createStep((fileName) => device.fileNames.delete(fileName)),
    };
    const transport = {
      canSend: (userId) => device.isOnline && userId === device.userId,
      uploadPhoto: createStep((photo) => {
        if (!device.fileNames.has(photo.fileName)) throw new AppError('photo-invalid', 'Missing file');
        return sendRequest('uploadPhoto', () => storePhoto(photo));
      }),
      logVisit: createStep((request) => sendRequest('logVisit', () => storeVisit(request))),
      onVisitSynced: () => {},
    };
    return createVisitQueue(createVisitQueueStore(storage, photoFiles), transport, () => {});
  }

  /** Also puts the photo files on the device. */
  function createDraft({ id = 'visit-1', photoCount = 0, ...overrides } = {}) {
    const photos = Array.from({ length: photoCount }, (_, index) => ({
      fileName: `${id}-${index}.jpg`,
      uploadId: `${id}-${index}`,
      photoId: null,
    }));
    photos.forEach((photo) => device.fileNames.add(photo.fileName));
    return { ...createVisitFixture({ id, ...overrides }), photos };
  }

  function readStoredVisits() {
    return [...device.rows.values()].map((json) => JSON.parse(json).visit);
  }

  return { device, server, launchApp, createDraft, readStoredVisits };
}
