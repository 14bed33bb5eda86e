import { createEmail } from '../support/builders';

export function createVisitor(server) {
  return { serverUrl: server.url };
}

/** Covered screens stay in the document, so text is matched only where it is visible. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

export function clickTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, name, value) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

export async function chooseOption(page, pickerLabel, optionName) {
  await clickButton(page, new RegExp(`^${pickerLabel}:`));
  await page.getByRole('radio', { name: optionName }).click();
}

export async function signInWithGoogle(page, { name = 'Sam Reyes', email = createEmail() } = {}) {
  await clickButton(page, 'Continue with school Google account');
  await fillField(page, 'Name', name);
  await fillField(page, 'E-mail', email);
  await clickButton(page, 'Sign in');
}

export async function enterBirthYear(page, year) {
  await fillField(page, 'Birth year', String(year));
  await clickButton(page, 'Continue');
  await clickButton(page, "Yes, that's right");
}

export async function draftNote(page, recipient, body) {
  await clickButton(page, 'Compose');
  await chooseOption(page, 'To', recipient.name);
  await fillField(page, 'What did they do well?', body);
}

export async function composeNote(page, recipient, body, visibility) {
  await draftNote(page, recipient, body);
  if (visibility === 'public') await page.getByRole('switch', { name: 'Public' }).click();
  await clickButton(page, 'Send');
  await page.waitForURL(/\/home/);
}

export async function uploadFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export async function buyAndWearFrame(page) {
  await clickTab(page, 'Shop');
  await clickTab(page, 'Frames');
  await clickButton(page, 'Buy · 20 coins, Sunrise');
  await clickButton(page, 'Buy for 20 coins');
  await clickButton(page, 'Wear it now');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Unlike `page.goBack`, this does not wait for a navigation that the page may cancel. */
export async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}
