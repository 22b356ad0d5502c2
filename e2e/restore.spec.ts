import { chooseFile, openFilesScreen } from './support/importAndBackup';
import { spaceOutTaps } from './support/fingers';
import { onboard } from './support/onboarding';
import { addStarters, field, finishAdding, openCategory } from './support/phrases';
import { button, expect, test } from './support/test';
import { installVoices } from './support/voices';

async function backUpGreetings(page) {
  await onboard(page);
  await addStarters(page, ['Greetings']);
  await openFilesScreen(page, 'Back up');
  await button(page, 'Back up now').click();
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Save the file').click()]);
  const path = test.info().outputPath('backup.zip');
  await saved.saveAs(path);
  return path;
}

test('a backup is restored from the first screen of a new device', async ({ page, browser }) => {
  const backup = await backUpGreetings(page);
  const fresh = await browser.newPage();
  await installVoices(fresh);
  await spaceOutTaps(fresh);
  await fresh.goto('/');
  await button(fresh, 'Restore a backup').click();
  await chooseFile(fresh, backup);
  await button(fresh, 'Show phrases').click();
  await expect(button(fresh, 'Greetings')).toBeVisible();
  await fresh.close();
});

test('a phrase edited since the backup is shown, and either version can be had', async ({ page }) => {
  const backup = await backUpGreetings(page);
  await page.goto('/');
  await openCategory(page, 'Greetings');
  await button(page, 'Edit').click();
  await button(page, 'Done').waitFor();
  await button(page, 'Hello').click();
  await field(page, 'What it says').fill('Hi there');
  await finishAdding(page);

  await openFilesScreen(page, 'Restore');
  await chooseFile(page, backup);
  await expect(button(page, 'Hi there')).toContainText('In the backup: Hello');
  for (const name of ['Hi there', 'Use the backup’s']) await button(page, name).click();
  await expect(button(page, 'Hi there')).toBeHidden();

  await page.goto('/edit/deleted');
  await expect(button(page, 'Hi there')).toContainText('Text, replaced');
});
