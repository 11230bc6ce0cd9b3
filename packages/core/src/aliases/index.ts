export * from './compounds';
export * from './fold';
export * from './lexicon';
export * from './search';
