import { STATE_CODES, type StateCode } from '../shops/attributes';

export function getStateCode(municipalityKey: string): StateCode {
  const state = STATE_CODES[Number(municipalityKey.slice(0, 2)) - 1];
  if (!state) throw new RangeError(`municipalityKey must start with 01 to 16, received ${municipalityKey}`);
  return state;
}
