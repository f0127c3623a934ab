/** The left-to-right isolate keeps the `@` in front of the handle inside Arabic text. */
export function formatHandle(handle: string): string {
  return `\u2066@${handle}\u2069`;
}
