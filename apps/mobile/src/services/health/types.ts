import type { Flow } from '@vena/core/cycle';
import type { Span, StoreReadings } from '@vena/core/wearables';

/** A phone's store of health data. Vena only reads it. */
export interface HealthStore {
  name: string;
  /** Also says which measure of HRV it gives, so that two are never mixed. */
  source: 'healthkit' | 'health_connect';
  /** Shows the system's question. False if the store is missing or everything was refused. */
  allow: (what: 'wearables' | 'periods') => Promise<boolean>;
  readWearables: (span: Span) => Promise<StoreReadings>;
  readPeriods: () => Promise<(Span & { flow: Flow })[]>;
}
