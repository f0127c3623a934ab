export * from './contract';
export * from './notificationEvent';
