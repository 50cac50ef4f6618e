import { router } from 'expo-router';

export function openTemplates(conversationId) {
  router.push(`/chats/${conversationId}/templates`);
}

export function openTemplateForm(conversationId, { name, language }) {
  router.push({ pathname: `/chats/${conversationId}/template`, params: { name, language } });
}
