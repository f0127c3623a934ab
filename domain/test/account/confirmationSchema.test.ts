import { createConfirmationSchema } from '../../src';

it.each([
  ['DELETE', ' delete '],
  ['DELETE', 'De lete'],
  ['LÖSCHEN', 'löschen'],
  ['LÖSCHEN', 'loschen'],
  ['LÖSCHEN', 'LOESCHEN'],
  ['LÖSCHEN', 'Lo\u0308schen'],
  ['SİL', 'sil'],
  ['SİL', 'SIL'],
  ['SİL', 'sıl'],
  ['ELIMINAR', 'ELİMİNAR'],
  ['حذف', '\u200Fحَذْف'],
  ['डिलीट', 'डिलीट '],
])('accepts for %s the text %j', (expectedWord, confirmation) => {
  expect(createConfirmationSchema(expectedWord).isValidSync({ confirmation })).toBe(true);
});

it.each([
  ['DELETE', ''],
  ['DELETE', 'delet'],
  ['DELETE', 'do not delete'],
  ['LÖSCHEN', 'DELETE'],
  ['حذف', ' '],
  ['डिलीट', '?'],
])('refuses for %s the text %j', (expectedWord, confirmation) => {
  expect(() => createConfirmationSchema(expectedWord).validateSync({ confirmation })).toThrow('confirmation-mismatch');
});
