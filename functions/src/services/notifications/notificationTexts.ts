import { getBerlinDate, LOCALES, type Language, type Offer } from '@drehpunkt/domain';

/** Bodies only: the title of a notification is the name of the shop or of the person. */
interface NotificationTexts {
  formatFirstPrice(price: string): string;
  formatPriceIncrease(price: string, previousPrice: string): string;
  formatPriceDecrease(price: string, previousPrice: string): string;
  formatOffer(title: string): string;
  formatUpcomingOffer(title: string, startDate: string): string;
  formatVisit(shopName: string, stars: number): string;
  friendRequest: string;
  friendAccepted: string;
}

export const NOTIFICATION_TEXTS: Record<Language, NotificationTexts> = {
  de: {
    formatFirstPrice: (price) => `Der erste Preis ist da: Der Döner kostet ${price}.`,
    formatPriceIncrease: (price, previousPrice) => `Der Döner ist teurer geworden: ${price} statt ${previousPrice}.`,
    formatPriceDecrease: (price, previousPrice) => `Der Döner ist günstiger geworden: ${price} statt ${previousPrice}.`,
    formatOffer: (title) => `Neues Angebot: ${title}`,
    formatUpcomingOffer: (title, startDate) => `Neues Angebot ab ${startDate}: ${title}`,
    formatVisit: (shopName, stars) => `War bei ${shopName} und gibt ${stars} von 5 Sternen.`,
    friendRequest: 'Möchte mit dir befreundet sein.',
    friendAccepted: 'Hat deine Freundschaftsanfrage angenommen.',
  },
  en: {
    formatFirstPrice: (price) => `The first price is in: a döner costs ${price}.`,
    formatPriceIncrease: (price, previousPrice) => `The döner went up from ${previousPrice} to ${price}.`,
    formatPriceDecrease: (price, previousPrice) => `The döner went down from ${previousPrice} to ${price}.`,
    formatOffer: (title) => `New offer: ${title}`,
    formatUpcomingOffer: (title, startDate) => `New offer from ${startDate}: ${title}`,
    formatVisit: (shopName, stars) => `Ate at ${shopName} and gave it ${stars} of 5 stars.`,
    friendRequest: 'Wants to be your friend.',
    friendAccepted: 'Accepted your friend request.',
  },
  tr: {
    formatFirstPrice: (price) => `İlk fiyat geldi: döner ${price}.`,
    formatPriceIncrease: (price, previousPrice) => `Dönere zam geldi: ${previousPrice} yerine ${price}.`,
    formatPriceDecrease: (price, previousPrice) => `Döner ucuzladı: ${previousPrice} yerine ${price}.`,
    formatOffer: (title) => `Yeni kampanya: ${title}`,
    formatUpcomingOffer: (title, startDate) => `${startDate} tarihinde başlayan yeni kampanya: ${title}`,
    formatVisit: (shopName, stars) => `${shopName} ziyaretine 5 üzerinden ${stars} yıldız verdi.`,
    friendRequest: 'Seninle arkadaş olmak istiyor.',
    friendAccepted: 'Arkadaşlık isteğini kabul etti.',
  },
  fr: {
    formatFirstPrice: (price) => `Le premier prix est arrivé\u00A0: le döner coûte ${price}.`,
    formatPriceIncrease: (price, previousPrice) => `Le döner a augmenté\u00A0: ${price} au lieu de ${previousPrice}.`,
    formatPriceDecrease: (price, previousPrice) => `Le döner a baissé\u00A0: ${price} au lieu de ${previousPrice}.`,
    formatOffer: (title) => `Nouvelle offre\u00A0: ${title}`,
    formatUpcomingOffer: (title, startDate) => `Nouvelle offre à partir du ${startDate}\u00A0: ${title}`,
    formatVisit: (shopName, stars) => `A mangé chez ${shopName} et lui donne ${stars} sur 5.`,
    friendRequest: 'Veut t’ajouter à ses amis.',
    friendAccepted: 'A accepté ta demande d’ami.',
  },
  es: {
    formatFirstPrice: (price) => `Ya hay un primer precio: el döner cuesta ${price}.`,
    formatPriceIncrease: (price, previousPrice) => `El döner ha subido de ${previousPrice} a ${price}.`,
    formatPriceDecrease: (price, previousPrice) => `El döner ha bajado de ${previousPrice} a ${price}.`,
    formatOffer: (title) => `Nueva oferta: ${title}`,
    formatUpcomingOffer: (title, startDate) => `Nueva oferta a partir del ${startDate}: ${title}`,
    formatVisit: (shopName, stars) => `Ha comido en ${shopName} y le da ${stars} de 5 estrellas.`,
    friendRequest: 'Te ha enviado una solicitud de amistad.',
    friendAccepted: 'Ha aceptado tu solicitud de amistad.',
  },
  ar: {
    formatFirstPrice: (price) => `وصل أول سعر: الدونر بـ ${price}.`,
    formatPriceIncrease: (price, previousPrice) => `ارتفع سعر الدونر من ${previousPrice} إلى ${price}.`,
    formatPriceDecrease: (price, previousPrice) => `انخفض سعر الدونر من ${previousPrice} إلى ${price}.`,
    formatOffer: (title) => `عرض جديد: ${title}`,
    formatUpcomingOffer: (title, startDate) => `عرض جديد ابتداءً من ${startDate}: ${title}`,
    formatVisit: (shopName, stars) => `زيارة جديدة إلى ${shopName} بتقييم ${stars} من 5.`,
    friendRequest: 'وصلك طلب صداقة جديد.',
    friendAccepted: 'تم قبول طلب صداقتك.',
  },
  hi: {
    formatFirstPrice: (price) => `पहली कीमत आ गई: डोनर ${price} का है।`,
    formatPriceIncrease: (price, previousPrice) => `डोनर की कीमत ${previousPrice} से बढ़कर ${price} हो गई।`,
    formatPriceDecrease: (price, previousPrice) => `डोनर की कीमत ${previousPrice} से घटकर ${price} हो गई।`,
    formatOffer: (title) => `नया ऑफ़र: ${title}`,
    formatUpcomingOffer: (title, startDate) => `${startDate} से नया ऑफ़र: ${title}`,
    formatVisit: (shopName, stars) => `${shopName} में खाया और 5 में से ${stars} की रेटिंग दी।`,
    friendRequest: 'आपको दोस्ती का अनुरोध भेजा है।',
    friendAccepted: 'आपका दोस्ती का अनुरोध स्वीकार कर लिया।',
  },
};

export function formatPriceChange(language: Language, priceCents: number, previousCents: number | null): string {
  const texts = NOTIFICATION_TEXTS[language];
  const euroFormat = new Intl.NumberFormat(LOCALES[language], { style: 'currency', currency: 'EUR' });
  const price = euroFormat.format(priceCents / 100);
  if (previousCents === null) return texts.formatFirstPrice(price);

  const previousPrice = euroFormat.format(previousCents / 100);
  return priceCents > previousCents
    ? texts.formatPriceIncrease(price, previousPrice)
    : texts.formatPriceDecrease(price, previousPrice);
}

/** Names the start date of an offer that is not valid yet. */
export function formatNewOffer(language: Language, { title, validFrom }: Offer, now: Date): string {
  const texts = NOTIFICATION_TEXTS[language];
  if (validFrom <= getBerlinDate(now)) return texts.formatOffer(title);

  // `Date` parses `YYYY-MM-DD` as midnight UTC.
  const dateFormat = new Intl.DateTimeFormat(LOCALES[language], { day: 'numeric', month: 'long', timeZone: 'UTC' });
  return texts.formatUpcomingOffer(title, dateFormat.format(new Date(validFrom)));
}
