export * from './content';
export * from './contract';
export * from './correctedFields';
export * from './log';
export * from './queue';
export * from './schemas';
