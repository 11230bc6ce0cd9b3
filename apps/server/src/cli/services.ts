import { openServices, type Services, type Subject } from '../services';
import { readSettings } from '../settings';

/** Works whether or not the server is running. */
export async function withServices<Value>(
  work: (services: Services) => Promise<Value>,
  subjects: Subject[] = []
): Promise<Value> {
  const services = await openServices(readSettings(process.env), subjects, { share: true });
  return work(services).finally(() => services.close());
}
