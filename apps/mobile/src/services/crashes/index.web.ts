export { NO_REPORTS as crashReports } from './types';
