async function seedDemoChats() {}

module.exports = { seedDemoChats };
