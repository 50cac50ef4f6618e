const { generateNotes } = require('./text');
const { generateDayOffset, generateOfficeTime } = require('./timeline');
const vocabulary = require('./vocabulary.json');

/** Returns the project with its `dueOffset`, around which its tasks fall due. */
function generateProjectPlan({ random, calendar, clients }) {
  const dueOffset = generateDayOffset(random, 180);
  const isActive = dueOffset > -30 || random.hasChance(0.02);
  const project = {
    id: random.createUuid(),
    clientId: random.hasChance(0.92) ? random.pickSkewedItem(clients).id : null,
    name: `${random.pickItem(vocabulary.brands)} ${random.pickItem(vocabulary.deliverables)}`,
    status: isActive ? 'active' : random.pickItem(['done', 'done', 'archived']),
    dueDate: random.hasChance(0.85) ? calendar.getDate(dueOffset) : null,
  };
  return { project, dueOffset };
}

function generateTaskStatus(random, project, dueOffset) {
  const doneProbability = { done: 1, archived: 0.8, active: dueOffset < 0 ? 0.9 : 0.15 };
  if (random.hasChance(doneProbability[project.status])) return 'done';
  return random.pickItem(['todo', 'todo', 'doing']);
}

function generateTask({ random, calendar, members }, projectPlan) {
  const dueOffset = projectPlan.dueOffset - random.getInteger(0, 90);
  const status = generateTaskStatus(random, projectPlan.project, dueOffset);
  const dueAllDay = random.hasChance(0.85);
  const dueDate = dueAllDay
    ? calendar.getAllDayInstant(dueOffset)
    : calendar.getInstant(dueOffset, generateOfficeTime(random));
  return {
    id: random.createUuid(),
    projectId: projectPlan.project.id,
    title: `${random.pickItem(vocabulary.taskActions)} ${random.pickItem(vocabulary.deliverables)}`,
    assigneeUid: random.hasChance(0.9) ? random.pickSkewedItem(members).uid : null,
    priority: random.pickItem(['low', 'medium', 'medium', 'high']),
    dueDate: random.hasChance(0.8) ? dueDate : null,
    dueAllDay,
    status,
    notes: generateNotes(random, 0.2),
    completedAt: status === 'done' ? calendar.getAllDayInstant(Math.min(dueOffset, -1)) : null,
  };
}

module.exports = { generateProjectPlan, generateTask };
