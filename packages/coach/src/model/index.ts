export { connectModel, type LanguageModel, type ModelSettings } from './reword';
