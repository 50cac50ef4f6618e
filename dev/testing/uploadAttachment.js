/** Uploads `content` (text or bytes) as the member of `session`, and resolves to the Attachment. */
export async function uploadAttachment(apiUrl, session, { name, content }) {
  const body = new FormData();
  body.append('file', new Blob([content], { type: 'application/octet-stream' }), name);
  const response = await fetch(`${apiUrl}/attachments`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${session.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /attachments returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
