const DEV_MODULE_PATTERN = /^\/?(dev|e2e|bench|(app|domain|functions)\/test)\//;
const DOMAIN_MODULE_PATTERN = /^\/?domain\/src\//;

/** `modulePaths` are relative to the repository root, with or without a leading slash. */
export function assertNoDevModules(bundlePath: string, modulePaths: string[]): void {
  // Every bundle contains domain modules. If none matches, the path format changed and the check would see nothing.
  if (!modulePaths.some((modulePath) => DOMAIN_MODULE_PATTERN.test(modulePath))) {
    throw new Error(`The module paths of ${bundlePath} are not relative to the repository root`);
  }

  const devModulePaths = modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
  if (devModulePaths.length > 0)
    throw new Error(`${bundlePath} contains development modules: ${devModulePaths.join(', ')}`);
}
