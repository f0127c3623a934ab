import { createUser, type Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { storePhoto } from '@drehpunkt/functions/src/services/media/storePhoto';
import { claimShop } from '@drehpunkt/functions/src/services/owner/claims';
import sharp from 'sharp';
import { DEMO_USERS } from '../demoUsers';
import { createPastContext, requireFeaturedShop } from './seedInput';

const CLAIMS = [
  {
    claimant: DEMO_USERS.emre,
    ageHours: 26,
    shopId: 'demo-berlin-5',
    role: 'owner',
    phoneNote: 'Ruft gern im Laden an, am besten zwischen 15 und 17 Uhr. Fragt nach Emre.',
  },
  {
    claimant: DEMO_USERS.sofia,
    ageHours: 5,
    shopId: 'demo-city-2',
    role: 'manager',
    phoneNote: 'Ich leite die Filiale und bin werktags ab 10 Uhr am Ladentelefon.',
  },
] as const;

function renderProof({ name }: Shop): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" font-family="sans-serif" text-anchor="middle">
    <rect width="960" height="720" fill="#E4DCCF"/>
    <rect x="90" y="50" width="780" height="620" rx="8" fill="#FFFDF8"/>
    <text x="480" y="200" font-size="46" font-weight="bold">Gewerbe-Anmeldung</text>
    <text x="480" y="260" font-size="32">${name.replaceAll('&', '&amp;')}</text>
    <g transform="rotate(-6 480 400)" fill="#A51C30">
      <rect x="200" y="325" width="560" height="160" rx="12" fill="none" stroke="#A51C30" stroke-width="6"/>
      <text x="480" y="405" font-size="64" font-weight="bold">DEMO DATA</text>
      <text x="480" y="455" font-size="30">Not a real document</text>
    </g>
    <path d="M170 560h620M170 600h420" stroke="#DDD6CA" stroke-width="14"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function seedPendingClaims(context: ServiceContext, featuredShops: Shop[]): Promise<void> {
  for (const { claimant, ageHours, ...claim } of CLAIMS) {
    const proofPhotoId = `${claim.shopId}-proof`;
    const bytes = await renderProof(requireFeaturedShop(featuredShops, claim.shopId));
    await storePhoto(context, { photoId: proofPhotoId, userId: claimant.id, purpose: 'claimProof', bytes });

    const user = createUser({ ...claimant, language: 'de', createdAtMs: 0 });
    await claimShop(createPastContext(context, ageHours), user, { ...claim, proofPhotoId });
  }
}
