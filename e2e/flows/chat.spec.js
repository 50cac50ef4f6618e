import { seedConversations } from '../../dev/testing/whatsApp';
import { expect, test } from '../support/fixtures';

const MINUTE_MS = 60_000;

async function holdMicrophone(page) {
  await page.getByRole('button', { name: /^Pablo Olmo/ }).click();
  await page.getByRole('button', { name: 'Record a voice note' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
}

test('holding the microphone sends a voice note', async ({ page, openApp }) => {
  await openApp('/chats');
  await holdMicrophone(page);

  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Read' })).toHaveCount(2);
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('sliding to the left cancels a voice note', async ({ page, openApp }) => {
  await openApp('/chats');
  await holdMicrophone(page);
  const { y } = await page.getByRole('timer').boundingBox();

  await page.mouse.move(120, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('timer')).toBeHidden();
  await expect(page.getByRole('slider')).toBeHidden();
});

test('a tap on the waveform seeks', async ({ page, openApp }) => {
  await openApp('/chats');
  await page.getByRole('button', { name: /^Marta Gil/ }).click();

  await page.getByRole('slider').click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(page.getByText(/^0:2[3-9] \/ 0:42$/)).toBeVisible();
});

test('scrolling up loads older pages', async ({ page, apiUrl, demoTeam, openApp }) => {
  const messages = Array.from({ length: 130 }, (_, index) => ({
    text: `Message ${index + 1}`,
    createdAt: new Date(Date.now() - (130 - index) * MINUTE_MS),
  }));
  const owner = { apiUrl, token: demoTeam.sessions[0].token };
  const [id] = await seedConversations(owner, [{ phone: '+34600000777', messages }]);
  await openApp(`/chats/${id}`);
  await page.getByText('Message 130').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await page.getByRole('button', { name: 'Go to the latest message' }).click();

  await expect(page.getByText('Message 130')).toBeInViewport();
});

test('only the keyboard spacer is under the reply field', async ({ page, openApp }) => {
  await openApp('/chats');
  await page.getByRole('button', { name: /^Marta Gil/ }).click();

  const field = await page.getByPlaceholder('Message').boundingBox();
  const spacer = await page
    .getByTestId('keyboard-spacer')
    .evaluate((element) => element.getBoundingClientRect().toJSON());

  expect(spacer.top - (field.y + field.height)).toBeLessThanOrEqual(8);
  expect(spacer.bottom).toBe(page.viewportSize().height);
});
