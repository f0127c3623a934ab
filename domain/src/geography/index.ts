export type { District, Town } from './town';
