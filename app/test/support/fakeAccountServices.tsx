export function createFakeAccountServices() {
  return {
    operator: { name: 'Demo operator', address: 'Demo address', email: 'operator@demo.example' },
    appVersion: '1.2.3',
    exportFiles: { shareFile: jest.fn(async () => {}), deleteFiles: jest.fn(async () => {}) },
  };
}
