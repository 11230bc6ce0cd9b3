export * from './compounds';
export * from './fold';
export * from './lexicon';
export * from './search';
export { LETTERED_RELATIVES } from './words';
