import { pressButton } from './steps';

/** Any image will do, so this supplies a screenshot of the page. */
export async function attachPhoto(page, buttonName = 'Choose photo') {
  const buffer = await page.screenshot({ type: 'jpeg' });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}
