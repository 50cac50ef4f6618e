const TYPES_WITHOUT_DETAIL_SCREEN = ['contacts', 'tasks', 'transactions'];

/** Returns the route that shows a record: its detail screen, or else its form. */
export function getRecordPath(type, id) {
  if (type === 'conversations') return `/chats/${id}`;
  return TYPES_WITHOUT_DETAIL_SCREEN.includes(type) ? `/${type}/${id}/edit` : `/${type}/${id}`;
}
