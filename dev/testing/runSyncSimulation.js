import { createRandom } from '../demo/generator/createRandom';
import { createTestPhone } from './createTestPhone';

const PHONE_COUNT = 3;
const REQUEST_LOSS_RATE = 0.05;
const STORAGE_ERROR_RATE = 0.02;
const CRASH_RATE = 0.005;

class InjectedError extends Error {}

/** After a crash the phone reaches neither storage nor the server, until it is restarted. */
function injectFaults(phone, random) {
  phone.hasCrashed = false;
  phone.services.storage.setInterceptor(() => {
    phone.hasCrashed ||= random.hasChance(CRASH_RATE);
    if (phone.hasCrashed || random.hasChance(STORAGE_ERROR_RATE)) throw new InjectedError();
  });
  phone.setRequestInterceptor(async (request, send) => {
    if (phone.hasCrashed || random.hasChance(REQUEST_LOSS_RATE)) throw new InjectedError();
    const response = await send(request);
    if (random.hasChance(REQUEST_LOSS_RATE)) throw new InjectedError();
    return response;
  });
}

async function deleteRecord({ mutations }, type, id, history) {
  // A delete that a crash left unconfirmed may still be sent.
  history.possiblyDeletedIds.add(id);
  await mutations.deleteRecord(type, id);
  history.deletedIds.add(id);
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

/**
 * Runs random operations on three teammates' phones, with lost requests, lost responses, storage
 * errors and crashes, then syncs them without faults. Each accepted edit adds a unique line to a
 * task's notes. Returns the phones, those `edits`, and the ids that were or may have been deleted.
 */
export async function runSyncSimulation({ seed, operationCount }) {
  const random = createRandom(seed);
  const history = { edits: [], deletedIds: new Set(), possiblyDeletedIds: new Set() };
  const phones = [await createTestPhone()];
  while (phones.length < PHONE_COUNT) phones.push(await createTestPhone({ teammateOf: phones[0] }));
  phones.forEach((phone) => injectFaults(phone, random));

  for (let index = 0; index < operationCount; index += 1) {
    const phone = random.pickItem(phones);
    await runOperation(phone, { random, line: `edit ${index}`, history }).catch((error) => {
      if (!(error instanceof InjectedError)) throw error;
    });
    if (phone.hasCrashed) {
      await phone.restart();
      injectFaults(phone, random);
    }
  }

  for (const phone of [...phones, ...phones]) {
    phone.services.storage.setInterceptor(null);
    phone.setRequestInterceptor(null);
    await phone.sync.run();
  }
  return { phones, ...history };
}
