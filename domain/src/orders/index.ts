export * from './order';
export { ORDER_LANGUAGES, type OrderLanguage } from './orderPhrases';
export * from './orderText';
