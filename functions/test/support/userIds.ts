/** Zero-padded, so that the ids are in ascending string order. */
export function createUserIds(userCount: number) {
  return Array.from({ length: userCount }, (_, index) => `user-${String(index).padStart(4, '0')}`);
}
