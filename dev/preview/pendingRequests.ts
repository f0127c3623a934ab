import type { Backend, Observer, Unsubscribe } from '@drehpunkt/app/src/services/backend';
import type { QueryConstraint } from 'firebase/firestore';

const pendingRequests = new Set<symbol>();

function updateAttribute(): void {
  document.body.toggleAttribute('data-request-pending', pendingRequests.size > 0);
}

/** Returns a function that ends the request. Calling it again has no effect. */
function startRequest(): () => void {
  const request = Symbol();
  pendingRequests.add(request);
  updateAttribute();
  return () => {
    pendingRequests.delete(request);
    updateAttribute();
  };
}

/** A listener is pending until its first snapshot, its error or its removal. */
function trackListener<Data>(
  { onData, onError }: Observer<Data>,
  startListener: (observer: Observer<Data>) => Unsubscribe,
): Unsubscribe {
  const endRequest = startRequest();
  const stopListener = startListener({
    onData(data) {
      endRequest();
      onData(data);
    },
    onError(error) {
      endRequest();
      onError(error);
    },
  });
  return () => {
    endRequest();
    stopListener();
  };
}

/**
 * Sets `data-request-pending` on the body while a read or a call awaits its response. A browser test cannot tell that
 * from the network, where all Firestore reads share one stream.
 */
export function trackPendingRequests(backend: Backend): Backend {
  return {
    ...backend,
    callFunction: (name, request, timeoutMs) => backend.callFunction(name, request, timeoutMs).finally(startRequest()),
    getDocument: <Model>(path: string) => backend.getDocument<Model>(path).finally(startRequest()),
    getDocuments: <Model>(path: string, constraints: QueryConstraint[]) =>
      backend.getDocuments<Model>(path, constraints).finally(startRequest()),
    countDocuments: (path, constraints) => backend.countDocuments(path, constraints).finally(startRequest()),
    watchDocument: (path, observer) => trackListener(observer, (tracked) => backend.watchDocument(path, tracked)),
    watchDocuments: (path, constraints, observer) =>
      trackListener(observer, (tracked) => backend.watchDocuments(path, constraints, tracked)),
  };
}
