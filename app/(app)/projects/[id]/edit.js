export { ProjectFormScreen as default } from '../../../../src/features/projects/ProjectFormScreen';
