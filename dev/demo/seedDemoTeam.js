const { buildDemoTeam } = require('./buildDemoTeam');
const { loadTeam } = require('./loadTeam');
const { seedDemoChats } = require('./seedDemoChats');
const { seedDemoFiles } = require('./seedDemoFiles');

/** Stores the demo team with its files and chats. `options` are those of `buildDemoTeam`. */
async function seedDemoTeam(apiUrl, options) {
  const team = buildDemoTeam(options);
  const { sessions } = await loadTeam(apiUrl, team);
  const context = { apiUrl, session: sessions[0], records: team.records };

  await seedDemoFiles(context);
  await seedDemoChats({ ...context, members: team.members, now: options?.now });
  return { sessions, records: team.records, members: team.members };
}

module.exports = { seedDemoTeam };
