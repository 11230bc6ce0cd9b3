import type { Subject } from '../services';
import { sendDueMail, waitForMail } from './outbox';

export { queueMail, type Mail } from './outbox';

export const mail: Subject = {
  setUp: (app, services) => void app.addHook('onClose', () => waitForMail(services)),
  sweep: sendDueMail,
};
