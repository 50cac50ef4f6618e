export { ProjectDetailScreen as default } from '../../../../src/features/projects/ProjectDetailScreen';
