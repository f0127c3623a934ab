export * from './contract';
export * from './notificationEvent';
export * from './schemas';
export * from './watchItem';
