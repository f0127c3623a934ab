import { clamp } from 'react-native-reanimated';

/** A photo of 1,600 px has about one pixel per point at this scale. */
const MAX_SCALE = 4;

/** Scales around the viewport's center, then translates. Like touch coordinates, it is not mirrored right to left. */
type Zoom = Record<'scale' | 'translateX' | 'translateY', number>;

interface Point {
  x: number;
  y: number;
}

interface Viewport {
  width: number;
  height: number;
  /** That of the content, which fits the viewport at scale 1. */
  aspectRatio: number;
}

export const NO_ZOOM: Zoom = { scale: 1, translateX: 0, translateY: 0 };

/** Moves the content by `offset` up to its edges. It stays centered on an axis on which it fits the viewport. */
export function panZoom(zoom: Zoom, offset: Point, { width, height, aspectRatio }: Viewport): Zoom {
  'worklet';
  const contentWidth = Math.min(width, height * aspectRatio) * zoom.scale;
  const maxX = Math.max(0, (contentWidth - width) / 2);
  const maxY = Math.max(0, (contentWidth / aspectRatio - height) / 2);
  return {
    scale: zoom.scale,
    translateX: clamp(zoom.translateX + offset.x, -maxX, maxX),
    translateY: clamp(zoom.translateY + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`. The content under `focus`, measured from the top left corner, does not move. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Viewport): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (viewport.width / 2 + zoom.translateX - focus.x) * growth,
    y: (viewport.height / 2 + zoom.translateY - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, offset, viewport);
}
