import { WEEKDAYS, type OpeningHours } from '@drehpunkt/domain';
import type { Random } from './random';

const FRIDAY = 4;
const SATURDAY = 5;
const SUNDAY = 6;

const OPENING_TIMES = ['09:00', '10:00', '10:00', '10:30', '11:00', '11:00', '11:00', '11:30', '12:00'];
const CLOSING_TIMES = ['20:00', '21:00', '21:30', '22:00', '22:00', '22:00', '23:00', '23:00', '00:00', '01:00'];
const WEEKEND_CLOSING_TIMES = ['02:00', '03:00', '05:00'];

export function createDailyHours(opens: string, closes: string): OpeningHours {
  return { intervals: WEEKDAYS.map((weekday) => ({ weekday, opens, closes })), closureDays: [] };
}

export function generateHours(random: Random): OpeningHours {
  if (random.nextBoolean(0.02)) return createDailyHours('00:00', '00:00');
  if (random.nextBoolean(0.03)) {
    const intervals = WEEKDAYS.flatMap((weekday) => [
      { weekday, opens: '11:00', closes: '14:30' },
      { weekday, opens: '17:00', closes: '22:00' },
    ]);
    return { intervals, closureDays: [] };
  }

  const opens = random.pickItem(OPENING_TIMES);
  const closes = random.pickItem(CLOSING_TIMES);
  const weekendCloses = random.nextBoolean(0.18) ? random.pickItem(WEEKEND_CLOSING_TIMES) : closes;
  const weekdays = random.nextBoolean(0.2) ? WEEKDAYS.slice(0, SUNDAY) : WEEKDAYS;
  const intervals = weekdays.map((weekday) => ({
    weekday,
    opens,
    closes: weekday === FRIDAY || weekday === SATURDAY ? weekendCloses : closes,
  }));
  return { intervals, closureDays: [] };
}
