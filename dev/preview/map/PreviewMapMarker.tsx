import type { MapMarkerProps } from '@drehpunkt/app/src/services/map';
import type { Map as LibreMap } from 'maplibre-gl';
import { createContext, useContext, useLayoutEffect, useRef, type ReactNode } from 'react';

const ANCHOR_TRANSFORMS = { center: 'translate(-50%, -50%)', bottom: 'translate(-50%, -100%)' };

export const LibreMapContext = createContext<LibreMap | null>(null);

export function PreviewMapMarker(props: MapMarkerProps): ReactNode {
  const { lat, lng, label, widthDp, heightDp, anchor, zIndex, onPress, children } = props;
  const map = useContext(LibreMapContext);
  const elementRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    if (!map) return undefined;
    const updatePosition = (): void => {
      const { x, y } = map.project({ lat, lng }).round();
      elementRef.current?.style.setProperty('translate', `${x}px ${y}px`);
    };
    updatePosition();
    return map.on('move', updatePosition).unsubscribe;
  }, [map, lat, lng]);

  return (
    <div
      ref={elementRef}
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onClick={onPress}
      style={{
        position: 'absolute',
        top: 0,
        left: 0,
        width: widthDp,
        height: heightDp,
        zIndex,
        transform: ANCHOR_TRANSFORMS[anchor],
        display: 'flex',
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
        userSelect: 'none',
      }}
    >
      {children}
    </div>
  );
}
