export { TemplateFormScreen as default } from '../../../../src/features/chat/templates/TemplateFormScreen';
