import { deleteApp } from 'firebase-admin/app';
import { assertIndexesDeclared } from '../../../dev/stack/indexCheck';
import { app, clearFirestore, projectId } from './testProject';

jest.mock('firebase-functions/logger');

afterEach(clearFirestore);

afterAll(async () => {
  await deleteApp(app);
  await assertIndexesDeclared(projectId);
});
