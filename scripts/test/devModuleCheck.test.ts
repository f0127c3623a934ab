import { assertNoDevModules } from '../build/devModuleCheck';

it.each(['/dev/seed/demoUsers.ts', 'domain/test/fixtures.ts'])('refuses a bundle that contains %s', (modulePath) => {
  expect(() => assertNoDevModules('bundle', ['domain/src/index.ts', modulePath])).toThrow(modulePath);
});

it('accepts a dev directory inside a library', () => {
  expect(() =>
    assertNoDevModules('bundle', ['domain/src/index.ts', 'node_modules/library/dev/index.js']),
  ).not.toThrow();
});

it('refuses module paths that are not relative to the repository root', () => {
  expect(() => assertNoDevModules('bundle', ['/home/project/domain/src/index.ts'])).toThrow('not relative');
});
