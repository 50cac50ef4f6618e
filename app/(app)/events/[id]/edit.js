export { EventFormScreen as default } from '../../../../src/features/agenda/form/EventFormScreen';
