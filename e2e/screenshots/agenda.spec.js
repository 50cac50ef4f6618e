import {
  buildClient,
  buildContract,
  buildEvent,
  buildProject,
  buildTask,
} from '../../dev/testing/buildRecords';
import { expect, test } from '../support/fixtures';
import { putRecords } from '../support/putRecords';
import { clickButton, submitForm } from '../support/userActions';

function findEvent(demoTeam, title) {
  return demoTeam.records.events.find((event) => event.title === title);
}

async function scrollDown(page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
}

function buildAllDayEvent(title, firstDate, lastDate) {
  return buildEvent({
    title,
    allDay: true,
    start: `${firstDate}T00:00:00Z`,
    end: `${lastDate}T00:00:00Z`,
  });
}

function buildBusyRecords() {
  const client = buildClient({ name: 'Asociación de Comerciantes del Casco Antiguo' });
  const project = buildProject();
  const clientId = client.id;
  return {
    clients: [client],
    projects: [project],
    tasks: ['05', '12', '25'].map((day) =>
      buildTask({ projectId: project.id, dueDate: `2027-05-${day}T00:00:00Z`, dueAllDay: true }),
    ),
    contracts: [buildContract({ clientId, end: '2027-05-12' })],
    events: [
      buildAllDayEvent('Luis on holiday', '2027-04-22', '2027-05-04'),
      buildAllDayEvent('Milan design week', '2027-05-10', '2027-05-14'),
      buildAllDayEvent('Stand assembly', '2027-05-11', '2027-05-12'),
      buildAllDayEvent('Catalogue shoot', '2027-05-12', '2027-05-18'),
      buildAllDayEvent('Print run', '2027-05-14', '2027-05-17'),
      buildAllDayEvent('Annual stocktaking', '2027-05-29', '2027-06-09'),
      buildEvent({
        title: 'Night install',
        start: '2027-05-11T20:00:00Z',
        end: '2027-05-12T04:00:00Z',
      }),
      buildEvent({ title: 'Stand-up', repeatWeekdays: [1, 2, 3, 4, 5] }),
      buildEvent({
        title: 'Quarterly review of the signage and wayfinding programme with the whole board',
        clientId,
        repeatWeekdays: [3],
        timeZone: 'America/New_York',
        start: '2027-05-05T15:00:00Z',
        end: '2027-05-05T16:30:00Z',
      }),
    ],
  };
}

test('month and list', async ({ page, openApp, translate, capture }) => {
  await openApp('/agenda');
  await expect(page.getByTestId('agenda-screen').getByText('Brand review')).toBeVisible();
  await capture('agenda');

  await clickButton(page, translate('common:dates.chooseMonth'));
  await capture('agenda-month-picker');
  await page.keyboard.press('Escape');

  await clickButton(page, translate('agenda:showList'));
  await expect(page.getByTestId('agenda-screen').getByText('Menu tasting')).toBeVisible();
  await capture('agenda-list');
});

test('empty agenda', async ({ page, openEmptyTeam, translate, capture }) => {
  await openEmptyTeam('/agenda');
  await expect(page.getByText(translate('agenda:day.emptyTitle'))).toBeVisible();
  await capture('agenda-empty');

  await clickButton(page, translate('agenda:showList'));
  await expect(page.getByText(translate('agenda:list.emptyTitle'))).toBeVisible();
  await capture('agenda-list-empty');
});

test('busy six-week month with overlapping events', async ({
  page,
  apiUrl,
  openEmptyTeam,
  capture,
}) => {
  await page.clock.setFixedTime('2027-05-12T12:00:00Z');
  const { token } = await openEmptyTeam('/agenda');
  await putRecords({ apiUrl, token }, buildBusyRecords());
  await expect(page.getByTestId('day-2027-05-12')).toHaveAccessibleName(/, 6 /);
  await capture('agenda-overlapping');

  await scrollDown(page);
  await capture('agenda-busy-day');

  await clickButton(page, 'Quarterly review');
  await expect(page.getByTestId('event-detail')).toBeVisible();
  await capture('event-detail-other-zone');
});

test('event detail', async ({ page, demoTeam, openApp, capture }) => {
  await openApp(`/events/${findEvent(demoTeam, 'Brand review').id}`);
  await expect(page.getByTestId('event-detail').getByText('Lumen SA')).toBeVisible();
  await capture('event-detail');

  await page.goto(`/events/${findEvent(demoTeam, 'Catalogue shoot').id}`);
  await expect(page.getByTestId('event-detail').getByText('Álamo Viajes')).toBeVisible();
  await capture('event-detail-multi-day');
});

test('weekly event', async ({ page, demoTeam, openApp, translate, capture }) => {
  await openApp(`/events/${findEvent(demoTeam, 'Content planning').id}`);
  await clickButton(page, translate('agenda:detail.delete'));
  await capture('event-delete-scope');
  await clickButton(page, translate('common:actions.cancel'));

  await clickButton(page, translate('common:actions.edit'));
  await submitForm(page, { title: 'Content review' });
  await capture('event-edit-scope');

  await clickButton(page, translate('agenda:scope.following'));
  await expect(page.getByRole('heading', { name: 'Content review' })).toBeVisible();
  await capture('event-detail-weekly');
});

test('event form', async ({ page, phone, openApp, translate, capture }) => {
  await page.clock.setFixedTime('2027-03-01T12:00:00Z');
  await openApp('/events/new?date=2027-03-01');
  await page.getByTestId('title').fill('Team check-in');
  await clickButton(page, translate('agenda:fields.weekly'));
  await page.getByRole('checkbox').nth(2).click();
  await clickButton(page, `${translate('agenda:fields.until')},`);
  await phone.pickDateTime('2027-03-31');
  await capture('event-form');

  await clickButton(page, translate('agenda:fields.endDate'));
  await phone.pickDateTime('2027-02-27');
  await clickButton(page, `${translate('agenda:fields.until')},`);
  await phone.pickDateTime('2027-02-28');
  await expect(page.getByText(translate('agenda:errors.noOccurrence'))).toBeVisible();
  await capture('event-form-errors');

  await page.getByRole('switch').click();
  await clickButton(page, `${translate('agenda:fields.reminder')},`);
  await capture('event-form-reminder');
  await clickButton(page, translate('common:actions.cancel'));

  await clickButton(page, `${translate('agenda:fields.attendees')},`);
  await clickButton(page, 'Ana Ruiz');
  await capture('event-form-attendees');
});
