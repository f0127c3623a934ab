import { isSameDishName, reportIssueSchema, shopAddressFields } from '../../src';

const SHOP_REPORT = {
  id: '7d0a4c1e-52b3-4f6a-9c88-0e1f2a3b4c5d',
  target: { kind: 'shop', shopId: 'shop-1' },
  issue: 'closed',
  correction: { kind: 'closed' },
};
const REVIEW_TARGET = { kind: 'review', visitId: 'visit-1' };

describe('postcode', () => {
  it.each([' 04109 ', '04 109', '٠٤١٠٩'])('reads "%s" as 04109', (text) => {
    expect(shopAddressFields.postcode.validateSync(text)).toBe('04109');
  });

  it.each(['4109', '041099', 'Leipzig'])('refuses "%s"', (text) => {
    expect(() => shopAddressFields.postcode.validateSync(text)).toThrow('invalid-postcode');
  });
});

describe('reportIssueSchema', () => {
  it.each([
    ['a correction without a text', {}],
    ['a text without a correction', { correction: null, text: 'The sign is gone.' }],
    ['a content reason without a text', { target: REVIEW_TARGET, issue: 'spam', correction: undefined }],
  ])('accepts %s', (_input, fields) => {
    expect(reportIssueSchema.isValidSync({ ...SHOP_REPORT, ...fields })).toBe(true);
  });

  it.each([
    ['a missing target', { target: undefined }],
    ['an unknown target kind', { target: { kind: 'city', visitId: 'visit-1' } }],
    ['a shop reason for a review', { target: REVIEW_TARGET }],
    ['a content reason for a shop', { issue: 'spam', correction: null }],
    ['a correction of another issue', { issue: 'hours' }],
    ['a shop issue with neither correction nor text', { correction: null }],
    ['"other" without a text', { target: REVIEW_TARGET, issue: 'other', correction: undefined, text: ' ' }],
    ['a text of 1,001 characters', { text: 'a'.repeat(1001) }],
  ])('refuses %s', (_input, fields) => {
    expect(reportIssueSchema.isValidSync({ ...SHOP_REPORT, ...fields })).toBe(false);
  });
});

it.each([
  ['İskender Kebap', 'iskender-kebab', true],
  ['Lahmacun', 'Lahmacun mit Salat', false],
  ['烤肉', '卷饼', false],
])('isSameDishName("%s", "%s") is %s', (first, second, expected) => {
  expect(isSameDishName(first, second)).toBe(expected);
});
