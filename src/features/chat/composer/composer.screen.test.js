import { readFileSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../../dev/testing/createDeferred';
import { renderChat } from '../../../../dev/testing/renderChat';
import { enterText, pressButton } from '../../../../dev/testing/userActions';
import { failNextWhatsAppRequest, listWhatsAppSends } from '../../../../dev/testing/whatsApp';

const DAY_MS = 86_400_000;
const PHOTO = {
  name: 'cover.png',
  mime: 'image/png',
  content: readFileSync(`${__dirname}/../../../../assets/notification-icon.png`),
  width: 4032,
  height: 3024,
};

async function sendText(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

const findStatus = (name) => screen.findByRole('img', { name });
const receivedBefore = (ageMs) => ({ text: 'Hello', timestamp: new Date(Date.now() - ageMs) });

test('acceptance check 8: a photo shows sending, then sent', async () => {
  const upload = createDeferred();
  const { app, number } = await renderChat({
    whatsApp: { statuses: ['sent'] },
    async fetch(request, options) {
      if (String(request).endsWith('/attachments')) await upload.promise;
      return fetch(request, options);
    },
  });
  app.services.pickers.queuePick(PHOTO);
  await pressButton('Send a photo');
  await screen.findByLabelText('cover.jpg');

  await sendText('The cover');
  expect(await screen.findByText('Sending')).toBeVisible();
  upload.resolve();

  expect(await findStatus('Sent')).toBeVisible();
  expect(app.services.images.scaleToJpeg).toHaveBeenCalledWith(expect.anything(), 2048);
  expect(await listWhatsAppSends(number)).toMatchObject([{ image: { caption: 'The cover' } }]);
});

test('acceptance check 11: a text in airplane mode shows failed, with Retry', async () => {
  const { app } = await renderChat();
  await app.setOnline(false);

  await sendText('See you at ten');

  expect(await screen.findByText('Not sent: no connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('sends a failed text once when it is retried after a restart', async () => {
  const { app, number } = await renderChat({ isOnline: false });
  await sendText('See you at ten');
  await screen.findByText('Not sent: no connection');
  await app.restart({ path: app.getPathname(), isOnline: true });
  await screen.findByText('Hello');

  await pressButton('Retry');

  expect(await findStatus('Read')).toBeVisible();
  expect(await listWhatsAppSends(number)).toMatchObject([{ text: { body: 'See you at ten' } }]);
});

test('shows why WhatsApp failed an accepted message, and sends it on Retry', async () => {
  const { number } = await renderChat();
  await failNextWhatsAppRequest(number, { mode: 'status', code: 131047 });
  await sendText('See you at ten');
  expect(await screen.findByText('Not sent: the reply window has closed')).toBeVisible();

  await pressButton('Retry');

  expect(await findStatus('Read')).toBeVisible();
});

test('keeps the draft after a restart', async () => {
  const { app } = await renderChat();
  await enterText('Message', 'Half a thought');

  await app.restart({ path: app.getPathname() });

  expect(await screen.findByDisplayValue('Half a thought')).toBeVisible();
});

test('records and sends a voice note with two taps', async () => {
  const { app, number } = await renderChat();
  await pressButton('Record a voice note');
  await waitFor(() => expect(app.services.recorder.isRecording).toBe(true));
  app.services.recorder.setDuration(3);
  expect(await screen.findByText('0:03')).toBeVisible();

  await pressButton('Send voice note');

  await findStatus('Read');
  expect(await listWhatsAppSends(number)).toMatchObject([{ audio: { voice: true } }]);
});

test('stops the microphone and keeps the note when the app leaves the foreground', async () => {
  const { app } = await renderChat();
  await pressButton('Record a voice note');
  await waitFor(() => expect(app.services.recorder.isRecording).toBe(true));

  await act(async () => app.services.appState.setActive(false));

  expect(app.services.recorder.isRecording).toBe(false);
  expect(screen.getByRole('button', { name: 'Send voice note' })).toBeVisible();
});

test('links to Settings without microphone access', async () => {
  const { app } = await renderChat();
  app.services.recorder.setPermission('denied');

  await pressButton('Record a voice note');
  await pressButton('Open Settings');

  expect(app.services.linking.openSettings).toHaveBeenCalled();
});

test('disables the photo button without photo access', async () => {
  await renderChat({ prepare: (app) => app.services.pickers.setPermission('photo', 'denied') });

  expect(await screen.findByRole('button', { name: 'Send a photo', disabled: true })).toBeVisible();
});

test('refuses a video that is too large for WhatsApp when it is picked', async () => {
  const { app } = await renderChat();
  app.services.pickers.queuePick({ name: 'tour.mp4', mime: 'video/mp4', sizeBytes: 101_000_000 });

  await pressButton('Attach');
  await pressButton('Document or video');

  expect(await screen.findByText(/“tour.mp4” is too large.*100 MB/)).toBeOnTheScreen();
});

test('disables the composer when the window closes while the screen is open', async () => {
  await renderChat({ incoming: receivedBefore(DAY_MS - 8000) });

  expect(await screen.findByText('The reply window has closed')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record a voice note' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveProp('readOnly', true);
});

test('sends a template with its parameters outside the window', async () => {
  const { app, conversation } = await renderChat({ incoming: receivedBefore(2 * DAY_MS) });
  await pressButton('Send a template');
  await pressButton(/we have an update/);
  await enterText('Field 1', 'Marta');
  await enterText('Field 2', 'the cover');
  const text = 'Hi Marta, we have an update on the cover. Can we talk?';
  expect(screen.getByText(text)).toBeVisible();

  await pressButton('Send template');

  await findStatus('Read');
  expect(screen.getByText(text)).toBeVisible();
  expect(app.getPathname()).toBe(`/chats/${conversation.id}`);
});

test('offers the WhatsApp app outside the window when the team has no template', async () => {
  const incoming = receivedBefore(2 * DAY_MS);
  const { app } = await renderChat({ incoming, whatsApp: { hasTemplates: false } });

  await pressButton('Open in WhatsApp');

  expect(app.services.linking.openUrl).toHaveBeenCalledWith('https://wa.me/34600000101');
});
