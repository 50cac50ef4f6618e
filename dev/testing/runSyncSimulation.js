import { createRandom } from '../demo/generator/createRandom';
import { createFaultInjector, InjectedError } from './createFaultInjector';
import { createTestPhone } from './createTestPhone';

const PHONE_COUNT = 3;

async function deleteRecord(phone, type, id, history) {
  // A delete that a crash left unconfirmed may still be sent.
  history.possiblyDeletedIds.add(id);
  await phone.mutations.deleteRecord(type, id);
  history.deletedIds.add(id);
  history.removedIdsByPhone.get(phone).add(id);
}

async function runOperation(phone, { random, line, history }) {
  const pickRecord = (type) => random.pickItem(Array.from(phone.records.getTable(type).values()));
  const [project, task] = [pickRecord('projects'), pickRecord('tasks')];
  const roll = random.getFraction();

  if (roll < 0.25) {
    await phone.sync.run();
  } else if (roll < 0.3 || !project) {
    await phone.mutations.createRecord('projects', { name: line });
  } else if (roll < 0.5 || !task) {
    const fields = { projectId: project.id, title: line, notes: line };
    const taskId = await phone.mutations.createRecord('tasks', fields);
    history.edits.push({ taskId, projectId: project.id, line });
  } else if (roll < 0.52) {
    await deleteRecord(phone, 'projects', project.id, history);
  } else if (roll < 0.57) {
    await deleteRecord(phone, 'tasks', task.id, history);
  } else {
    const status = random.pickItem(['todo', 'doing', 'done']);
    await phone.mutations.updateRecord('tasks', task.id, {
      status,
      notes: `${task.notes}\n${line}`,
    });
    history.edits.push({ taskId: task.id, projectId: task.projectId, line });
  }
}

async function recordResponse(request, response, history) {
  if (!response.ok) return;
  if (request.method === 'DELETE') history.serverDeletedIds.add(request.url.split('/').pop());
  if (request.method !== 'PUT') return;
  const { notes } = await response.json();
  notes?.split('\n').forEach((line) => history.storedLines.add(line));
}

/** A record returns if the phone shows it after it has deleted it or has seen its deletion. */
function recordReturnedIds(phone, history) {
  const isShown = (id) =>
    ['projects', 'tasks'].some((type) => phone.records.getTable(type).has(id));
  const removedIds = history.removedIdsByPhone.get(phone);
  removedIds.forEach((id) => isShown(id) && history.returnedIds.add(id));
  history.serverDeletedIds.forEach((id) => isShown(id) || removedIds.add(id));
}

/**
 * Runs random operations on three teammates' phones, with lost requests, lost responses, storage
 * errors and crashes, then syncs them without faults. Each accepted edit adds a unique line to a
 * task's notes, and `storedLines` holds every line that the server has stored at some time.
 */
export async function runSyncSimulation({ seed, operationCount }) {
  const random = createRandom(seed);
  const phones = [await createTestPhone()];
  while (phones.length < PHONE_COUNT) phones.push(await createTestPhone({ teammateOf: phones[0] }));
  const history = {
    edits: [],
    storedLines: new Set(),
    deletedIds: new Set(),
    possiblyDeletedIds: new Set(),
    serverDeletedIds: new Set(),
    removedIdsByPhone: new Map(phones.map((phone) => [phone, new Set()])),
    returnedIds: new Set(),
  };
  const faults = createFaultInjector({
    random,
    onResponse: (request, response) => recordResponse(request, response, history),
  });
  phones.forEach(faults.enableFaults);

  for (let index = 0; index < operationCount; index += 1) {
    const phone = random.pickItem(phones);
    await runOperation(phone, { random, line: `edit ${index}`, history }).catch((error) => {
      if (!(error instanceof InjectedError)) throw error;
    });
    await faults.restartIfCrashed(phone);
    recordReturnedIds(phone, history);
  }

  phones.forEach(faults.disableFaults);
  for (const phone of [...phones, ...phones]) {
    await phone.sync.run();
    recordReturnedIds(phone, history);
  }
  return { phones, faultCounts: faults.counts, ...history };
}
