import { emailSchema, handleSchema, normalizeSignInCode } from '../../src';

it.each([' Deniz@Example.org ', 'DENİZ@example.org', '\u200Edeniz@example.org'])(
  'normalizes the address %j',
  (email) => {
    expect(emailSchema.validateSync(email)).toBe('deniz@example.org');
  },
);

it.each(['', 'deniz', 'deniz@example', 'a@example.org, b@example.org'])('refuses the address %j', (email) => {
  expect(() => emailSchema.validateSync(email)).toThrow('invalid-email');
});

it.each(['١٢٣٤٥٦', '123 456', '१२३४५६'])('normalizes the code %j', (code) => {
  expect(normalizeSignInCode(code)).toBe('123456');
});

it('ignores case, spaces and a leading @ in a handle', () => {
  expect(handleSchema.validateSync(' @Deniz_44 ')).toBe('deniz_44');
});

it.each(['ab', 'a'.repeat(21), 'döner', 'two words'])('refuses the handle %j', (handle) => {
  expect(() => handleSchema.validateSync(handle)).toThrow('invalid-handle');
});
