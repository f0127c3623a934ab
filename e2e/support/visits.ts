import { randomUUID } from 'node:crypto';
import { callFunctionAs } from './backend';

/** Logs a veal döner with 4 stars at the current time, unless `overrides` differs. Returns the visit's id. */
export async function logVisitAs(userId: string, shopId: string, overrides: object = {}) {
  const visit = { id: randomUUID(), shopId, menuItemId: 'doner-veal', stars: 4, visitedAtMs: Date.now() };
  await callFunctionAs(userId, 'logVisit', { ...visit, ...overrides });
  return visit.id;
}
