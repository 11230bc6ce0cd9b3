import type { Subject } from '../services';
import { giftRoutes } from './gifts';
import { memberRoutes } from './routes';

export { endOrder, markPaid, requireOrder, updateOrder } from './orders';
export { listOrdersForStaff, openOrderOwner } from './staffList';
export { viewOrder } from './views';
export { rewardInviter } from './wallet';

export const shop: Subject = { routes: [...memberRoutes, ...giftRoutes] };
