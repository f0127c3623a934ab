import { LIMITS } from '@drehpunkt/domain';
import type { Conversion, Notice } from './convertObjects';

const EXAMPLE_COUNT = 3;

const DESCRIPTIONS: Record<Notice['kind'], string> = {
  untagged: 'no tags',
  closed: 'permanently closed',
  'other-feature': 'not a döner shop',
  'no-name': 'no name',
  'name-too-long': `name longer than ${LIMITS.nameLength} characters`,
  'no-position': 'no valid WGS 84 coordinates; Overpass adds them to ways and relations with "out center"',
  'outside-germany': 'outside Germany',
  duplicate: 'duplicate of an earlier object in the file',
  'unusable-hours': 'opening_hours states no definite weekly hours, so the hours are unknown',
  'no-osm-id': 'no OpenStreetMap id, so a renamed shop will count as new; osmium adds ids with "-u type_id"',
};

function formatNotices(notices: Notice[]): string[] {
  return Object.entries(DESCRIPTIONS).flatMap(([kind, description]) => {
    const labels = notices.filter((notice) => notice.kind === kind).map((notice) => notice.objectLabel);
    if (labels.length === 0) return [];
    const examples = labels.length > EXAMPLE_COUNT ? [...labels.slice(0, EXAMPLE_COUNT), '…'] : labels;
    return `  ${labels.length} ${description} (${examples.join(', ')})`;
  });
}

export function formatConversionSummary({ shops, skips, warnings }: Conversion): string {
  return [
    `Shops: ${shops.length}`,
    `Skipped: ${skips.length}`,
    ...formatNotices(skips),
    `Warnings: ${warnings.length}`,
    ...formatNotices(warnings),
  ].join('\n');
}
