import type { Category } from '@drehpunkt/domain';
import { memo, type ReactNode } from 'react';
import { TINTS } from '../../theme';
import { BoxArtwork } from './BoxArtwork';
import { DonerArtwork } from './DonerArtwork';
import { DurumArtwork } from './DurumArtwork';
import { PlateArtwork } from './PlateArtwork';

const ARTWORK_BY_CATEGORY = {
  doner: DonerArtwork,
  durum: DurumArtwork,
  box: BoxArtwork,
  plate: PlateArtwork,
  other: PlateArtwork,
};

export const TINT_BY_CATEGORY: Record<Category, string> = {
  doner: TINTS.peach,
  durum: TINTS.green,
  box: TINTS.rose,
  plate: TINTS.lilac,
  other: TINTS.lilac,
};

export const DishArtwork = memo(function DishArtwork({
  category,
  size,
}: {
  category: Category;
  size: number;
}): ReactNode {
  const Artwork = ARTWORK_BY_CATEGORY[category];
  return <Artwork size={size} />;
});
