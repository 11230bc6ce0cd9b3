import { FASTING_HOURS, formatSlot, type Appointment, type OrderStatus } from '@vena/core/shop';

export const STATUS_NAMES: Record<OrderStatus, string> = {
  awaiting_payment: 'Awaiting payment',
  paid: 'Paid',
  scheduled: 'Scheduled',
  drawn: 'At the laboratory',
  resulted: 'Results in',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
};

export const FASTING = `Eat nothing for ${FASTING_HOURS} hours before the draw, and drink only water. Take your medicines as usual. If you have diabetes or are pregnant, ask your doctor before fasting.`;

export function describeAppointment({ startsAt, location }: Appointment): string {
  const { day, time } = formatSlot(startsAt, location.timeZone);
  return `${day} at ${time}, ${location.name}`;
}
