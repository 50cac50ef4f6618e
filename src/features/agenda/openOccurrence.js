import { openRecord } from '../../navigation/navigation';

export function openOccurrence({ event, date }) {
  openRecord('events', event.id, { date });
}
