export { adviseOnEmergency, type CrisisLine, type EmergencyAdvice } from './reply';
export { type Emergency, screenEmergency } from './screen';
