import { selectShopFacts, type ReportIssueRequest, type Shop } from '@drehpunkt/domain';
import { getVisitCollection } from '@drehpunkt/functions/src/services/collections';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { reportIssue } from '@drehpunkt/functions/src/services/contributions/reportIssue';
import { DEMO_USERS, type DemoUser } from '../demoUsers';
import { createDailyHours } from '../shops/hours';
import { createPastContext, requireFeaturedShop } from './seedInput';

const SUNDAY = 6;

interface DemoReport extends Omit<ReportIssueRequest, 'id'> {
  author: DemoUser;
  ageHours: number;
}

function listShopReports(featuredShops: Shop[]): DemoReport[] {
  const facts = selectShopFacts(requireFeaturedShop(featuredShops, 'demo-berlin-8'));
  const intervals = createDailyHours('11:00', '22:00').intervals.filter(({ weekday }) => weekday !== SUNDAY);
  const dish = { name: null, category: 'doner', meat: 'veal' } as const;
  return [
    {
      author: DEMO_USERS.deniz,
      ageHours: 28,
      target: { kind: 'shop', shopId: 'demo-gemuese-kebap' },
      issue: 'hours',
      text: 'Steht so auf dem neuen Schild an der Tür.',
      correction: { kind: 'hours', intervals },
    },
    {
      author: DEMO_USERS.mira,
      ageHours: 14,
      target: { kind: 'price', shopId: 'demo-bosporus-eck', menuItemId: 'doner-veal' },
      issue: 'price',
      text: '',
      correction: { kind: 'price', menuItemId: 'doner-veal', dish, priceCents: 890 },
    },
    {
      author: DEMO_USERS.jonas,
      ageHours: 7,
      target: { kind: 'shop', shopId: 'demo-city-9' },
      issue: 'closed',
      text: 'Der Laden steht leer, im Fenster hängt „Zu vermieten“.',
      correction: { kind: 'closed' },
    },
    {
      author: DEMO_USERS.priya,
      ageHours: 2,
      target: { kind: 'shop', shopId: 'demo-berlin-8' },
      issue: 'facts',
      text: '',
      correction: { kind: 'facts', facts: { ...facts, cardPayment: !facts.cardPayment } },
    },
  ];
}

/** Reports the main shop's worst review and one of its photos. */
async function listContentReports({ db }: ServiceContext): Promise<DemoReport[]> {
  const { docs } = await getVisitCollection(db).where('shopId', '==', 'demo-kanal-grill').get();
  const visits = docs.map((snapshot) => snapshot.data()).sort((first, second) => first.stars - second.stars);
  const review = visits.find(({ comment }) => comment !== '');
  const [photo] = visits.flatMap(({ photos }) => photos);
  if (!review || !photo) throw new Error('demo-kanal-grill must have a visit with a comment and one with a photo');

  return [
    {
      author: DEMO_USERS.owner,
      ageHours: 32,
      target: { kind: 'review', visitId: review.id },
      issue: 'misleading',
      text: 'Das klingt nach einem anderen Laden.',
      correction: null,
    },
    {
      author: DEMO_USERS.sofia,
      ageHours: 4,
      target: { kind: 'photo', photoId: photo.id },
      issue: 'spam',
      text: '',
      correction: null,
    },
  ];
}

export async function seedPendingReports(context: ServiceContext, featuredShops: Shop[]): Promise<void> {
  const reports = [...listShopReports(featuredShops), ...(await listContentReports(context))];
  await Promise.all(
    reports.map(({ author, ageHours, ...report }, index) =>
      reportIssue(createPastContext(context, ageHours), author, { ...report, id: `demo-pending-report-${index + 1}` }),
    ),
  );
}
