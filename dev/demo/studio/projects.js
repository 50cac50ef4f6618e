const { randomUUID } = require('node:crypto');

const { findId } = require('./findId');

const [ANA, LUIS, SOFIA] = [0, 1, 2];

// A task is its title, status, member index, due date in days from today, and other fields.
const PROJECTS = [
  {
    name: 'Lumen rebrand',
    client: 'Lumen SA',
    dueOffset: 16,
    tasks: [
      ['Send final logo files', 'todo', ANA, -1, { priority: 'high', notes: 'SVG, PDF and PNG.' }],
      ['Write the brand guide', 'todo', ANA, 9],
      ['Packaging mock-ups', 'doing', LUIS, 2, { notes: 'Desk lamp box and bulb sleeve.' }],
      ['Kick-off workshop', 'done', ANA, -8],
    ],
  },
  {
    name: 'Café Olmo launch',
    client: 'Café Olmo',
    dueOffset: 23,
    tasks: [
      ['Approve menu proofs', 'doing', ANA, 0, { priority: 'high' }],
      ['Order the window vinyl', 'todo', LUIS, 5, { time: '12:00' }],
      ['Opening night invitations', 'todo', SOFIA, 12],
      ['Loyalty cards', 'todo', null, null, { priority: 'low' }],
      ['Mood board', 'done', ANA, -30],
      ['Logo refresh', 'done', LUIS, -21],
      ['Menu layout', 'done', ANA, -12],
      ['Cups and napkins', 'done', LUIS, -9],
      ['Photograph the dishes', 'done', SOFIA, -6],
      ['Shop sign artwork', 'done', LUIS, -3],
    ],
  },
  {
    name: 'Spring catalogue',
    client: 'Álamo Viajes',
    dueOffset: 30,
    tasks: [
      ['Cover options', 'doing', ANA, 4, { notes: 'Carmen asked for one without people.' }],
      ['Page plan', 'done', ANA, -24],
      ['Choose destination photos', 'done', SOFIA, -15],
      ['Route maps', 'done', LUIS, -7],
      ['Price tables', 'done', SOFIA, -2],
    ],
  },
  {
    name: 'Trade fair stand',
    client: 'Lumen SA',
    dueOffset: 35,
    tasks: [
      ['Send panels to the printer', 'todo', LUIS, 14, { priority: 'high' }],
      ['Product leaflets', 'doing', SOFIA, 20],
      ['Floor plan', 'done', LUIS, -28],
      ['Stand concept', 'done', ANA, -22],
      ['3D renders', 'done', LUIS, -16],
      ['Book the carpenter', 'done', ANA, -13],
      ['Lighting plan', 'done', LUIS, -10],
      ['Back wall artwork', 'done', SOFIA, -4],
    ],
  },
  {
    name: 'Reserva wine labels',
    client: 'Bodegas Peñalba',
    dueOffset: 48,
    tasks: [
      ['Ask for paper samples', 'todo', SOFIA, -2, { priority: 'low' }],
      ['Illustrate the vineyard', 'doing', SOFIA, 11],
      ['Visit the winery', 'done', ANA, -11],
    ],
  },
  {
    name: 'Online shop',
    client: 'Harbor & Pine',
    dueOffset: 62,
    tasks: [
      ['Product page wireframes', 'doing', LUIS, 8],
      ['Checkout flow', 'todo', null, 25],
    ],
  },
  { name: 'Studio portfolio', tasks: [] },
  {
    name: 'Showroom signage',
    client: 'Lumen SA',
    status: 'done',
    dueOffset: -45,
    tasks: [
      ['Wayfinding plan', 'done', LUIS, -70],
      ['Install the signs', 'done', LUIS, -46],
    ],
  },
  {
    name: 'Book fair posters',
    client: 'Librería Páramo',
    status: 'done',
    dueOffset: -20,
    tasks: [
      ['Poster series', 'done', SOFIA, -34],
      ['Bookmarks', 'done', SOFIA, -23],
    ],
  },
  {
    name: 'Travel app pitch',
    client: 'Álamo Viajes',
    status: 'archived',
    tasks: [
      ['Pitch deck', 'done', ANA, -130],
      ['Clickable prototype', 'todo', LUIS, -110],
    ],
  },
];

function buildTask(projectId, row, { calendar, members }) {
  const [title, status, memberIndex, dueOffset, { time, ...fields } = {}] = row;
  const dueDate = time
    ? calendar.getInstant(dueOffset, time)
    : calendar.getAllDayInstant(dueOffset);
  return {
    id: randomUUID(),
    projectId,
    title,
    assigneeUid: members[memberIndex]?.uid ?? null,
    priority: 'medium',
    dueDate: dueOffset === null ? null : dueDate,
    dueAllDay: !time,
    status,
    notes: null,
    completedAt: status === 'done' ? calendar.getInstant(dueOffset, '17:00') : null,
    ...fields,
  };
}

function buildProjectsAndTasks(context) {
  const projects = PROJECTS.map(({ name, client, status = 'active', dueOffset }) => ({
    id: randomUUID(),
    clientId: findId(context.clients, client),
    name,
    status,
    dueDate: dueOffset === undefined ? null : context.calendar.getDate(dueOffset),
  }));
  const tasks = PROJECTS.flatMap((project, index) =>
    project.tasks.map((row) => buildTask(projects[index].id, row, context)),
  );
  return { projects, tasks };
}

module.exports = { buildProjectsAndTasks };
