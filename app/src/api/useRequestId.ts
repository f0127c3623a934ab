import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that gives equal content the same random id. A retry after a lost response then creates no
 * duplicate, and content that was edited in between is not mistaken for a retry.
 */
export function useRequestId(): (content: object) => string {
  const [idsByContent] = useState(() => new Map<string, string>());

  return (content) => {
    const key = JSON.stringify(content);
    const id = idsByContent.get(key) ?? randomUUID();
    idsByContent.set(key, id);
    return id;
  };
}
