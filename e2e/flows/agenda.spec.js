import { buildEvent } from '../../dev/testing/buildRecords';
import { expect, test } from '../support/fixtures';
import { putRecords } from '../support/putRecords';

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-03-10T12:00:00Z'));

function getMonthButton(page, monthName) {
  return page.getByRole('button', { name: `${monthName}, Choose a month` });
}

async function swipeMonth(page, distance) {
  const { x, y, width } = await page.getByTestId('month-pager').boundingBox();
  const startX = x + width / 2 - distance / 2;
  await page.mouse.move(startX, y + 100);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y + 100, { steps: 10 });
  await page.mouse.up();
}

test('pages the month by swipe', async ({ page, openEmptyTeam }) => {
  await openEmptyTeam('/agenda');

  await swipeMonth(page, -220);
  await expect(getMonthButton(page, 'April 2027')).toBeVisible();
  await expect(page.getByTestId('day-2027-04-18')).toBeInViewport({ ratio: 1 });

  await swipeMonth(page, 220);
  await expect(getMonthButton(page, 'March 2027')).toBeVisible();
  await expect(page.getByTestId('day-2027-03-15')).toBeInViewport({ ratio: 1 });

  await page.getByTestId('day-2027-03-15').click();
  await expect(page.getByRole('heading', { name: /15 March/ })).toBeVisible();
});

test('scrolls the list of a weekly event into later years', async ({
  page,
  apiUrl,
  openEmptyTeam,
}) => {
  const { token } = await openEmptyTeam('/agenda');
  await putRecords({ apiUrl, token }, { events: [buildEvent({ repeatWeekdays: [3] })] });
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await page.getByTestId('coming-days').getByText('Kickoff meeting').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getMonthButton(page, '2029')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
