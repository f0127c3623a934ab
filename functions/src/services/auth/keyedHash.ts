import { createHmac } from 'node:crypto';

/** Codes and IP addresses have so few possible values that an unkeyed hash could be reversed by enumeration. */
export function computeKeyedHash(secret: string, ...values: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest('hex');
}
