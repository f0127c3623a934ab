export * from './contract';
export * from './profile';
export * from './recentActivity';
export * from './userStats';
