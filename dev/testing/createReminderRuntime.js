import { createReminderManager } from '../../src/features/reminders/createReminderManager';
import { createClock } from '../../src/settings/createClock';
import { createLocale } from '../../src/settings/createLocale';
import { createPreferences } from '../../src/settings/createPreferences';
import { createSyncRuntime } from '../../src/sync/createSyncRuntime';
import { createFakeCoreServices } from '../fakes/createFakeCoreServices';
import { createFakePushServices } from '../fakes/createFakePushServices';
import { buildJsonResponse, createStubServer } from './createStubbedRuntime';

const LOCALE_SETTINGS = { languageCode: 'en', languageTag: 'en-GB', timeZone: 'Europe/Madrid' };

const MEMBER = {
  uid: 'ana',
  teamId: 'team-of-ana',
  name: 'Ana Ruiz',
  revision: 3,
  notifyTasks: true,
  notifyEvents: true,
  notifyContracts: true,
  notifyMessages: true,
};

function createRuntime(services) {
  const preferences = createPreferences(services.storage);
  const locale = createLocale({ getLocaleSettings: services.getLocaleSettings, preferences });
  const clock = createClock({ getTimeZone: () => locale.store.getState().settings.timeZone });
  const chat = { getOpenConversationId: jest.fn(() => null) };
  const core = { ...createSyncRuntime(services), preferences, locale, clock, chat };
  const reminders = createReminderManager(core);

  return {
    ...core,
    reminders,
    load: () => core.load().then(reminders.load),
    start: () => [clock, reminders].forEach((part) => part.start()),
    stop: () => [clock, reminders].forEach((part) => part.stop()),
  };
}

/**
 * The data layer and the reminder manager on a stub server, signed in as `ana`, with `records`
 * downloaded. It is not started. `receive(records, deletions?)` syncs a teammate's changes,
 * and `relaunch()` returns a new runtime on the same phone, not yet loaded.
 */
export async function createReminderRuntime(records = {}, { permission = 'granted' } = {}) {
  const server = createStubServer();
  const coreServices = createFakeCoreServices({ apiUrl: 'http://api.test', fetch: server.fetch });
  const services = {
    ...coreServices,
    ...createFakePushServices(),
    getLocaleSettings: jest.fn(() => LOCALE_SETTINGS),
  };
  const runtime = createRuntime(services);
  services.push.setPermission(permission);
  server.respond = ({ path, body }) =>
    path === '/account'
      ? buildJsonResponse({ ...MEMBER, ...body, revision: takeRevision() })
      : null;

  function takeRevision() {
    server.revision += 1;
    return server.revision;
  }

  function queuePage(recordsByType, deletions = []) {
    const entries = Object.entries(recordsByType).map(([type, list]) => [
      type,
      list.map((record) => ({ ...record, revision: takeRevision() })),
    ]);
    server.pages.push({ records: Object.fromEntries(entries), deletions });
  }

  async function receive(recordsByType, deletions) {
    queuePage(recordsByType, deletions);
    await runtime.sync.run();
    await runtime.reminders.refresh();
  }

  await runtime.load();
  await runtime.session.signIn({ email: 'ana@example.com', password: 'password' });
  await receive({ members: [MEMBER], ...records });
  const relaunch = () => createRuntime(services);
  return { ...runtime, server, push: services.push, queuePage, receive, relaunch };
}
