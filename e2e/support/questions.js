import { randomUUID } from 'node:crypto';

import { clickButton } from './pages.js';

/** Returns the body of POST /staff/questions. Its text is unique, since all specs share one bank. */
export function buildQuestionDraft({ text = `Which is the unit of force? ${randomUUID()}`, ...fields } = {}) {
  return {
    exam: 'JEE',
    subject: 'Physics',
    source: { en: { text, options: ['Joule', 'Newton', 'Watt', 'Pascal'] } },
    correctIndex: 1,
    ...fields,
  };
}

/** Chooses `content` as the file of the console's import page. */
export function chooseQuestionFile(page, content, name = 'questions.csv') {
  return page
    .getByLabel('Question file')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function selectOption(page, label, optionName) {
  await getTextbox(page, label).click();
  await page.getByRole('option', { name: optionName, exact: true }).click();
}

export async function selectMenuItem(page, buttonName, itemName) {
  await clickButton(page, buttonName);
  await page.getByRole('menuitem', { name: itemName }).click();
}
