export { TaskFormScreen as default } from '../../../../src/features/projects/TaskFormScreen';
