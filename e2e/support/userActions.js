/** Clicks the button named `name`. Of several, the last is on the screen or dialog on top. */
export function clickButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

/** Fills each field, by its form name, and presses the submit button. */
export async function submitForm(page, textsByField) {
  for (const [field, text] of Object.entries(textsByField)) {
    await page.getByTestId(field).fill(text);
  }
  await page.getByTestId('submit').click();
}

/** Clicks the button named `buttonName`, and answers its picker with a file. */
export async function pickFile(page, buttonName, { name, content }) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}
