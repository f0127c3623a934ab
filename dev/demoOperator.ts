/** What the imprint shows in development. */
export const DEMO_OPERATOR = {
  name: 'Demo operator',
  address: 'Demo data, not a real address',
  email: 'operator@demo.example',
};
