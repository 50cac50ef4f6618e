async function seedDemoFiles() {}

module.exports = { seedDemoFiles };
