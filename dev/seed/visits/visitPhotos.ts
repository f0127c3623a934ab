import path from 'node:path';
import type { Category, Visit } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { preparePhotoAttachment } from '@drehpunkt/functions/src/services/media/photoAttachment';
import { storePhoto } from '@drehpunkt/functions/src/services/media/storePhoto';
import sharp from 'sharp';
import type { Random } from '../shops/random';

const PHOTO_SIZE = { width: 960, height: 720 };
const BACKGROUND_COLORS = ['#F7D6AD', '#D3E4CB', '#F3CFC3', '#E5D8EA', '#CFE0EA'];
const COMPOSITIONS = [
  { edgePixels: 560, rotationDegrees: 0 },
  { edgePixels: 580, rotationDegrees: -12 },
  { edgePixels: 460, rotationDegrees: 14 },
];
/** Renders the 120-unit artwork at 600 px. */
const ARTWORK_DENSITY_DPI = 360;

type Composition = (typeof COMPOSITIONS)[number];

async function renderPhoto(category: Category, composition: Composition, background: string): Promise<Buffer> {
  const artworkPath = path.join(__dirname, 'artwork', `${category === 'other' ? 'plate' : category}.svg`);
  const artwork = await sharp(artworkPath, { density: ARTWORK_DENSITY_DPI })
    .resize(composition.edgePixels)
    .rotate(composition.rotationDegrees, { background: 'transparent' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp({ create: { ...PHOTO_SIZE, channels: 3, background } })
    .composite([{ input: artwork }])
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Stores one to three drawings of the visit's dish and returns the visit with them attached. */
export async function attachDemoPhotos(context: ServiceContext, random: Random, visit: Visit): Promise<Visit> {
  const { id: parentId, userId, dish } = visit;
  const compositions = COMPOSITIONS.slice(0, random.pickItem([1, 1, 2, 3]));
  const photoIds = await Promise.all(
    compositions.map(async (composition, index) => {
      const photoId = `${parentId}-photo-${index}`;
      const bytes = await renderPhoto(dish.category, composition, random.pickItem(BACKGROUND_COLORS));
      await storePhoto(context, { photoId, userId, purpose: 'visit', bytes });
      return photoId;
    }),
  );

  return context.db.runTransaction(async (transaction) => {
    const attachment = await preparePhotoAttachment(context, transaction, {
      userId,
      purpose: 'visit',
      parentId,
      photoIds,
      previousPhotoIds: [],
    });
    attachment.writeChanges();
    return { ...visit, photos: attachment.photos };
  });
}
