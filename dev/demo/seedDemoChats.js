const { connectWhatsApp, seedConversations } = require('../testing/whatsApp');
const { buildChats } = require('./studio/chats');

/** Connects the demo team to the WhatsApp stand-in, and stores its conversations. */
async function seedDemoChats({ apiUrl, session, records, members, now = new Date() }) {
  const owner = { apiUrl, token: session.token };
  await Promise.all([
    connectWhatsApp(owner),
    seedConversations(owner, buildChats({ contacts: records.contacts, members, now })),
  ]);
}

module.exports = { seedDemoChats };
