const { buildAgreementPdf } = require('../sampleFiles/buildAgreementPdf');
const { buildArtworkPng } = require('../sampleFiles/buildArtworkPng');
const { buildScopeDocx } = require('../sampleFiles/buildScopeDocx');
const { buildBudgetXlsx, buildHoursCsv } = require('../sampleFiles/buildSpreadsheets');

const buildAgreement = (title, clientName) => () => buildAgreementPdf({ title, clientName });

const FILES_BY_CONTRACT_TITLE = {
  'Design retainer': {
    'Retainer agreement.pdf': buildAgreement('Design services agreement', 'Lumen SA'),
    'Scope of work.docx': buildScopeDocx,
  },
  'Site maintenance': {
    'Maintenance agreement.pdf': buildAgreement('Maintenance agreement', 'Clínica Sur'),
    'Hours worked.csv': buildHoursCsv,
  },
  'Catalogue series': { 'Catalogue budget.xlsx': buildBudgetXlsx },
  'Label design': { 'Label artwork.png': buildArtworkPng },
};

// A test process seeds many teams with the same files.
const contentsByName = new Map();

async function sendRequest({ apiUrl, session }, path, { headers, ...options }) {
  const response = await fetch(`${apiUrl}${path}`, {
    ...options,
    headers: { ...headers, Authorization: `Bearer ${session.token}` },
  });
  if (!response.ok) {
    throw new Error(
      `${options.method} ${path} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

async function uploadFile(context, [name, buildContent]) {
  if (!contentsByName.has(name)) contentsByName.set(name, buildContent());
  const body = new FormData();
  body.append('file', new Blob([await contentsByName.get(name)]), name);
  return sendRequest(context, '/attachments', { method: 'POST', body });
}

async function attachFiles(context, [title, builders]) {
  const contract = context.records.contracts.find((record) => record.title === title);
  const files = await Promise.all(
    Object.entries(builders).map((file) => uploadFile(context, file)),
  );
  contract.attachmentIds = files.map(({ id }) => id);
  await sendRequest(context, `/records/contracts/${contract.id}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ attachmentIds: contract.attachmentIds }),
  });
  return files;
}

/** Attaches the sample files to the demo contracts, and lists them in `records.attachments`. */
async function seedDemoFiles(context) {
  const entries = Object.entries(FILES_BY_CONTRACT_TITLE);
  const files = await Promise.all(entries.map((entry) => attachFiles(context, entry)));
  context.records.attachments = files.flat();
}

module.exports = { seedDemoFiles };
