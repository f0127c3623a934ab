export function createFakeMapServices() {
  return {};
}
