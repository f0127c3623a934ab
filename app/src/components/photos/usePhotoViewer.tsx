import { useState, type ReactNode } from 'react';
import { PhotoViewer, type PhotoListProps } from './PhotoViewer';

/** The caller renders `viewer`, which is empty until `openViewer` is called. */
export function usePhotoViewer(props: PhotoListProps): { openViewer: (index: number) => void; viewer: ReactNode } {
  const [initialIndex, setInitialIndex] = useState<number | null>(null);
  return {
    openViewer: setInitialIndex,
    viewer: initialIndex !== null && (
      <PhotoViewer {...props} initialIndex={initialIndex} onClose={() => setInitialIndex(null)} />
    ),
  };
}
