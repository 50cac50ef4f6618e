import { requestAs } from './testSessions';

/** Resolves to the mail that the development inbox holds for `recipient`, newest first. */
export function fetchMails(recipient) {
  return requestAs(null, 'GET', `/dev/mail/messages?${new URLSearchParams({ recipient })}`);
}

/** Replaces `fetch`, and answers the mail routes as a server without SMTP_URL does. */
export function fetchWithoutMail(request, options) {
  const { pathname } = new URL(request.url);
  if (pathname === '/mail/status') return Response.json({ isConfigured: false });
  if (pathname === '/team/invitations' || pathname === '/auth/password-reset') {
    return Response.json({ code: 'mail_not_configured', message: '' }, { status: 409 });
  }
  return fetch(request, options);
}
