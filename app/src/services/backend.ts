import type { CallableName, CallableRequest, CallableResponse } from '@drehpunkt/domain';
import type { QueryConstraint } from 'firebase/firestore';

export type Unsubscribe = () => void;

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: Error) => void;
}

/**
 * The app's view of Firebase. Reads return server data only, never Firestore's cached guess, and a missing document
 * is `null`. Every failure is an `AppError`; without a connection or a timely response its code is `offline`.
 */
export interface Backend {
  /** Base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    timeoutMs?: number,
  ): Promise<CallableResponse<Name>>;

  getDocument<Model>(path: string): Promise<Model | null>;
  getDocuments<Model>(collectionPath: string, constraints: QueryConstraint[]): Promise<Model[]>;
  countDocuments(collectionPath: string, constraints: QueryConstraint[]): Promise<number>;
  watchDocument<Model>(path: string, observer: Observer<Model | null>): Unsubscribe;
  watchDocuments<Model>(
    collectionPath: string,
    constraints: QueryConstraint[],
    observer: Observer<Model[]>,
  ): Unsubscribe;
  setDocument(path: string, data: object): Promise<void>;
  updateDocument(path: string, fields: object): Promise<void>;
  deleteDocument(path: string): Promise<void>;

  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  getIdToken(): Promise<string>;
  /** The first call can take 60 s at launch, while Firebase Authentication waits for the network. */
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
}
