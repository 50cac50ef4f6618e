import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNumberedPdf } from '../../../dev/sampleFiles/buildTestPdfs';
import { buildContract } from '../../../dev/testing/buildRecords';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTeamWithFile, postFromPage, renderViewer } from '../../../dev/testing/renderViewer';
import { enterText, pressButton } from '../../../dev/testing/userActions';

const OPENED = { type: 'opened' };
const pdf = { name: 'Agreement.pdf' };

beforeAll(async () => {
  pdf.content = await buildNumberedPdf(2);
});

async function expectSentMessage(app, message) {
  await waitFor(() =>
    expect(app.services.viewer.sentMessages).toContainEqual(expect.objectContaining(message)),
  );
}

test("acceptance check 10: a contract's PDF opens in the in-app viewer", async () => {
  const { session, attachment } = await createTeamWithFile(pdf);
  const contract = buildContract({ attachmentIds: [attachment.id] });
  const path = `/contracts/${contract.id}`;
  const app = await renderApp({ session, records: { contracts: [contract] }, path });

  await act(async () => void fireEvent.press(screen.getByText('Agreement.pdf')));

  const { uri } = (await screen.findByTestId('document-view')).props;
  await expectSentMessage(app, { type: 'open', format: 'pdf', uri });
  expect([...(await app.services.files.readContent(uri))]).toEqual([...pdf.content]);
  expect(app.services.linking.openUrl).not.toHaveBeenCalled();
});

test('gives the page a local file, and neither the token nor the address of the server', async () => {
  const { app } = await renderViewer(pdf);

  await expectSentMessage(app, { type: 'open', uri: expect.stringMatching(/^file:/) });
  expect(JSON.stringify(app.services.viewer.sentMessages)).not.toMatch(/eyJ|Bearer|http/);
});

test('opens a PDF that was uploaded with no type, and shares it under its name', async () => {
  const name = 'Contrato año 2027 #2 (final).PDF';
  const { app } = await renderViewer({ ...pdf, name });
  await expectSentMessage(app, { type: 'open', format: 'pdf' });

  await pressButton('Share');

  await waitFor(() =>
    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name, mime: 'application/pdf' }),
    ),
  );
});

async function requestPage(text) {
  const { app } = await renderViewer(pdf);
  await postFromPage({ type: 'page', pageNumber: 1, pageCount: 12 }, OPENED);
  await pressButton('Page 1 of 12');
  await enterText('Number from 1 to 12', text);
  await pressButton('Go');
  return app;
}

test('jumps to a page', async () => {
  const app = await requestPage('7');

  await expectSentMessage(app, { type: 'goToPage', pageNumber: 7 });
});

test('refuses a page number past the last', async () => {
  await requestPage('13');

  expect(await screen.findByText('Enter a number in that range.')).toBeOnTheScreen();
});

async function findFourMatches() {
  const { app } = await renderViewer(pdf);
  await postFromPage(OPENED);
  await pressButton('Find in document');
  await enterText('Find in document', 'fee');
  await expectSentMessage(app, { type: 'find', query: 'fee' });
  await postFromPage({ type: 'matches', query: 'fee', matchNumber: 1, matchCount: 4 });
  await screen.findByText('1/4');
  return app;
}

test('steps to the next match', async () => {
  const app = await findFourMatches();

  await pressButton('Next match');

  expect(app.services.viewer.sentMessages.at(-1)).toEqual({ type: 'stepMatch', step: 1 });
});

test('clears the matches when the search closes', async () => {
  const app = await findFourMatches();

  await pressButton('Close search');

  expect(app.services.viewer.sentMessages.at(-1)).toEqual({ type: 'find', query: '' });
});

test('opens a link only after a confirmation', async () => {
  const { app } = await renderViewer(pdf);

  await postFromPage(OPENED, { type: 'link', url: 'https://example.com/terms' });
  expect(await screen.findByText('Open example.com?')).toBeOnTheScreen();
  expect(app.services.linking.openUrl).not.toHaveBeenCalled();
  await pressButton('Open link');

  expect(app.services.linking.openUrl).toHaveBeenCalledWith('https://example.com/terms');
});

test('asks for a password, and says when it is wrong', async () => {
  const { app } = await renderViewer(pdf);
  await postFromPage({ type: 'password', isWrong: false });

  await enterText('Password', 'sur');
  await pressButton('Open');
  await expectSentMessage(app, { type: 'submitPassword', password: 'sur' });
  await postFromPage({ type: 'password', isWrong: true });

  expect(await screen.findByText('That password is not correct.')).toBeOnTheScreen();
});

test('switches sheets with the tabs', async () => {
  const { app } = await renderViewer(pdf);
  await postFromPage({ type: 'sheet', names: ['Budget', 'Payments'], index: 0 }, OPENED);

  await pressButton('Payments');

  await expectSentMessage(app, { type: 'selectSheet', index: 1 });
});

test('offers another app for a damaged file', async () => {
  await renderViewer(pdf);

  await postFromPage({ type: 'failed', reason: 'damaged' });

  expect(screen.getByText('This file can’t be read')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open in another app' })).toBeOnTheScreen();
});

test('reloads the page with Retry after a crash', async () => {
  await renderViewer(pdf);
  const view = await screen.findByTestId('document-view');

  await act(async () => fireEvent(view, 'error'));
  expect(screen.queryByTestId('document-view')).toBeNull();
  await pressButton('Retry');

  expect(await screen.findByTestId('document-view')).toBeOnTheScreen();
});
