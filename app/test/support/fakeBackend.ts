/**
 * An in-memory Backend. `documents` maps paths to data and `callables` maps names to implementations.
 * A query returns every document of its collection: constraints are covered by the end-to-end tests.
 */
export function createFakeBackend({ userId = null, documents = {}, callables = {} } = {}) {
  const dataByPath = new Map(Object.entries(documents));
  const listeners = new Set();
  const userIdListeners = new Set();
  let currentUserId = userId;

  function listDocuments(collectionPath) {
    return [...dataByPath]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
      .map(([, data]) => data);
  }

  function addListener(registry, listener) {
    registry.add(listener);
    listener();
    return () => void registry.delete(listener);
  }

  async function writeDocument(path, data) {
    if (data) dataByPath.set(path, data);
    else dataByPath.delete(path);
    listeners.forEach((listener) => listener());
  }

  async function setUserId(nextUserId) {
    currentUserId = nextUserId;
    userIdListeners.forEach((listener) => listener());
  }

  return {
    functionsUrl: 'https://functions.example',
    callFunction: jest.fn(async (name, request) => {
      if (!callables[name]) throw new Error(`The test defines no callable named ${name}`);
      return callables[name](request);
    }),
    getDocument: jest.fn(async (path) => dataByPath.get(path) ?? null),
    getDocuments: jest.fn(async (path) => listDocuments(path)),
    countDocuments: jest.fn(async (path) => listDocuments(path).length),
    watchDocument: jest.fn((path, { onData }) => addListener(listeners, () => onData(dataByPath.get(path) ?? null))),
    watchDocuments: jest.fn((path, _constraints, { onData }) =>
      addListener(listeners, () => onData(listDocuments(path))),
    ),
    setDocument: jest.fn(writeDocument),
    updateDocument: jest.fn((path, fields) => writeDocument(path, { ...dataByPath.get(path), ...fields })),
    deleteDocument: jest.fn((path) => writeDocument(path, null)),
    /** The custom token is the user id. */
    signIn: jest.fn(setUserId),
    signOut: jest.fn(() => setUserId(null)),
    getIdToken: jest.fn(async () => 'id-token'),
    watchUserId: jest.fn((listener) => addListener(userIdListeners, () => listener(currentUserId))),
  };
}
