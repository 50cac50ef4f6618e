export { EventDetailScreen as default } from '../../../../src/features/agenda/detail/EventDetailScreen';
