import { setRole } from '../../../scripts/setRole';
import { readDocument, seedUser } from '../support/documents';
import { db } from '../support/testProject';

it.each(['alice', ' @Alice '])('makes the user with the handle %j a moderator', async (handleText) => {
  const user = await seedUser({ id: 'user-1', handle: 'alice' });

  await setRole(db, handleText, 'moderator');

  expect(await readDocument('users/user-1')).toEqual({ ...user, role: 'moderator' });
});

it('revokes the moderator role', async () => {
  await seedUser({ id: 'alice', role: 'moderator' });

  await setRole(db, 'alice', 'user');

  expect(await readDocument('users/alice')).toMatchObject({ role: 'user' });
});

it.each([
  ['alice', 'admin', 'ROLE must be user or moderator, received "admin".'],
  ['bob', 'moderator', 'No user has the handle @bob.'],
  ['alice/x', 'moderator', 'HANDLE is not a valid handle, received "alice/x".'],
])('refuses the handle %s with the role %s', async (handleText, roleText, expected) => {
  await seedUser({ id: 'alice' });

  await expect(setRole(db, handleText, roleText)).rejects.toThrow(expected);
});
