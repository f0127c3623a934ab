/** Calls the functions of `requestsByName` in order, and returns each one's error code, or `null` if it succeeded. */
export async function callEveryFunction(backend, requestsByName: object, userId: string | null, sharedFields = {}) {
  const codes = {};
  for (const [name, fields] of Object.entries(requestsByName)) {
    const call = backend.callFunction(name, userId, { ...sharedFields, ...fields });
    codes[name] = await call.then(() => null).catch((error) => error.details.code);
  }
  return codes;
}

export function createExpectedCodes(requestsByName: object, code: string | null) {
  return Object.fromEntries(Object.keys(requestsByName).map((name) => [name, code]));
}
