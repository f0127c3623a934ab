import { readCollection, readDocument } from '../support/documents';
import { createVisitBackend } from '../visits/visitFixtures';

export const ID = '7d0a4c1e-52b3-4f6a-9c88-0e1f2a3b4c5d';

const DEFAULT_REQUESTS = {
  submitShop: { id: ID, name: 'Ufer Döner', lat: 52.5, lng: 13.42 },
  submitMenuItem: { id: ID, shopId: 'shop-1', name: 'Adana Dürüm', category: 'durum', meat: 'lamb', priceCents: 900 },
  reportIssue: { id: ID, target: { kind: 'shop', shopId: 'shop-1' }, issue: 'other', text: 'It is a bakery.' },
};

/** Seeds `alice`, `bob` and `shop-1`. `sendRequest` calls `functionName` with a valid request and the given fields. */
export async function createContributionBackend(functionName: keyof typeof DEFAULT_REQUESTS) {
  const backend = await createVisitBackend();
  const collectionPath = functionName === 'reportIssue' ? 'issueReports' : 'submissions';

  return {
    ...backend,
    sendRequest: (fields = {}, userId: string | null = 'alice') =>
      backend.callFunction(functionName, userId, { ...DEFAULT_REQUESTS[functionName], ...fields }),
    readContribution: () => readDocument(`${collectionPath}/${ID}`),
    readContributions: () => readCollection(collectionPath),
  };
}
