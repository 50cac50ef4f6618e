/** Drags `row` sideways by `distance` points, and leaves the pointer down. */
export async function dragRow(page, row, distance) {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await row.boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + distance, startY, { steps: 12 });
}

export async function swipeRow(page, row, distance) {
  await dragRow(page, row, distance);
  await page.mouse.up();
}
