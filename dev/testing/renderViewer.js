import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { signUpOwner } from './testSessions';
import { uploadAttachment } from './uploadAttachment';

/** Uploads `file` (`{ name, content }`) to a new team. Resolves to `{ session, attachment }`. */
export async function createTeamWithFile(file) {
  const session = await signUpOwner();
  return { session, attachment: await uploadAttachment(process.env.TEST_API_URL, session, file) };
}

/** Opens `file` in the viewer. `options` go to `renderApp`. */
export async function renderViewer(file, options) {
  const { session, attachment } = await createTeamWithFile(file);
  const path = `/attachments/${attachment.id}`;
  return { app: await renderApp({ session, path, ...options }), path };
}

/** Sends `messages` to the app as the viewer's page would. */
export async function postFromPage(...messages) {
  const view = await screen.findByTestId('document-view');
  for (const message of messages) await act(async () => void fireEvent(view, 'message', message));
}
