import { expect } from '@playwright/test';
import { listCaughtMail } from '../../../dev/emulators/controls';
import { PROVIDER_LOGIN } from '../../../dev/logins';
import { collections } from '../../support/collections';

const PASSCODE = '2580';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that stay mounted behind the current one. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getSpinner(page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

export function getNetTotal(page) {
  return page.getByRole('group', { name: /^Net total/ });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function pressSheetButton(page, name) {
  await pressButton(page.getByRole('dialog'), name);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function openSettings(page) {
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
}

export async function openStatements(page) {
  await openTab(page, 'More');
  await pressButton(page, /^Statements/);
  await getButton(page, /Closing balance/)
    .or(getHeading(page, 'No statements yet'))
    .first()
    .waitFor();
}

export async function openLatestStatement(page) {
  await getButton(page, /Closing balance/)
    .first()
    .click();
}

export async function enterPasscode(page, passcode = PASSCODE) {
  await expect(
    page.getByRole('img', { name: '0 of 4 digits entered' }),
  ).toBeVisible();
  for (const digit of passcode) {
    await pressButton(page, digit);
  }
}

export async function submitCredentials(page, { username, password }) {
  await getField(page, 'Username').fill(username);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

/** Waits until the app asks for the emailed code, then returns it. */
export async function readSignInCode(page, { email }) {
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  const messages = await listCaughtMail(email);
  return messages
    .map(message => message.text)
    .join()
    .match(/\b\d{6}\b/)[0];
}

export async function createPasscode(page, passcode = PASSCODE) {
  await enterPasscode(page, passcode);
  await expect(getHeading(page, 'Confirm your passcode')).toBeVisible();
  await enterPasscode(page, passcode);
}

/** Takes a fresh install to Home. */
export async function signInAndSetUp(page, customer) {
  await page.goto('/phone.html');
  await submitCredentials(page, customer);
  await createPasscode(page);
  await expect(getNetTotal(page)).toBeVisible();
}

export async function signOut(page) {
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
}

export async function listSessionIds(customer) {
  const sessions = await listDocuments('sessions', customer);
  return sessions.map(session => session.id);
}

export async function endServerSessions(customer) {
  for (const sessionId of await listSessionIds(customer)) {
    await collections.sessions.doc(sessionId).delete();
  }
}

export function getProviderPage(page) {
  return page.getByTitle('Institution sign-in').contentFrame();
}

export async function signInAtProvider(page) {
  await submitCredentials(getProviderPage(page), PROVIDER_LOGIN);
}

export async function openProviderPage(page, institutionName) {
  await pressButton(page, 'Link account');
  await getField(page, 'Search institutions').fill(institutionName);
  await pressButton(page, institutionName);
}

export async function linkInstitution(page, institutionName) {
  await openProviderPage(page, institutionName);
  await signInAtProvider(page);
  await pressButton(page, 'Done');
  await expect(
    page.getByRole('region', { name: institutionName }),
  ).toContainText('Updated');
}

export async function restartAndUnlock(page, device) {
  await device.restart();
  await enterPasscode(page);
}

export async function openTransaction(page, description) {
  await pressButton(page, /^Everyday Checking/);
  await pressButton(page, new RegExp(`^${description}`));
}

export async function saveNote(page, note) {
  await getField(page, 'Note').fill(note);
  await pressButton(page, 'Save note');
}

export async function addTag(page, tag) {
  await getField(page, 'Add a tag').fill(tag);
  await pressButton(page, 'Add tag');
  await expect(getField(page, 'Add a tag')).toBeEmpty();
}

export async function listDocuments(collectionName, { userId }) {
  const snapshot = await collections[collectionName]
    .where('userId', '==', userId)
    .get();
  return snapshot.docs.map(document => document.data());
}
