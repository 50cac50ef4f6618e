export { TemplatesScreen as default } from '../../../../src/features/chat/templates/TemplatesScreen';
