import { dateSchema, idSchema } from '../../src';

it.each(['2027-02-30', '09.01.2027', '2027-01-09T10:00', 'soon'])('refuses the date %j', (date) => {
  expect(() => dateSchema.validateSync(date)).toThrow('invalid-date');
});

it.each(['shops/other', '..', '__name__'])('refuses the id %j', (id) => {
  expect(() => idSchema.validateSync(id)).toThrow('invalid-request');
});
