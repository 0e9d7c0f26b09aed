import { readFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { signIn } from '../support/api.js';
import {
  buildQuestionCsv,
  buildQuestionRow,
  createDraftTest,
  importQuestions,
  SAMPLE_QUESTION_ROWS,
} from '../support/examPapers.js';
import { clickButton, openConsole } from '../support/pages.js';
import { chooseQuestionFile, getTextbox, selectMenuItem, selectOption } from '../support/questions.js';
import { captureConsolePage } from '../support/screenshots.js';

const ROLLING_QUESTION_ROW = buildQuestionRow({
  topic: 'Rotational Motion',
  question:
    'A solid sphere of mass $m$ and radius $R$ rolls without slipping down a plane inclined at $\\theta$. Its moment of inertia is $$I=\\tfrac{2}{5}mR^2$$ The acceleration of its centre is',
  question_hi:
    'द्रव्यमान $m$ और त्रिज्या $R$ का ठोस गोला $\\theta$ कोण वाले आनत तल पर बिना फिसले लुढ़कता है। उसके केंद्र का त्वरण है',
  options: ['', '\\tfrac{2}{3}', '\\tfrac{5}{7}', '\\tfrac{1}{2}'].map(
    (factor) => `$${factor}g\\sin\\theta$`,
  ),
  answer: 'C',
  solution: 'For rolling, $a=\\dfrac{g\\sin\\theta}{1+I/mR^2}=\\tfrac{5}{7}g\\sin\\theta$.',
});
const ROWS = [ROLLING_QUESTION_ROW, ...SAMPLE_QUESTION_ROWS];

async function capturePage(page, name, readyText) {
  await page.getByText(readyText).first().waitFor();
  await captureConsolePage(page, `questions/${name}`);
}

test('bank, editor and review', async ({ page }) => {
  const [editor, expert] = [await signIn('editor@kasauti.example'), await signIn('expert@kasauti.example')];
  const { id } = await createDraftTest(editor, { title: 'Full Syllabus Test 8' });
  await importQuestions(expert, id, buildQuestionCsv(ROWS));
  const { items: questions } = await editor.get(`/staff/tests/${id}/questions`);
  await editor.post(`/staff/questions/${questions[1].id}/reviews`, { revision: 1, decision: 'approved' });
  await editor.post(`/staff/questions/${questions[4].id}/reviews`, {
    revision: 1,
    decision: 'changes_requested',
    comment: 'Explain why the order matters.',
  });

  await openConsole(page, editor, 'questions');
  await capturePage(page, 'bank', 'A solid sphere');
  await page.getByLabel('Search questions').fill('no such words');
  await capturePage(page, 'bank.empty', 'No question matches');

  await openConsole(page, editor, `tests/${id}/questions/${questions[0].id}`);
  await page.getByRole('img', { name: 'Correct answer' }).waitFor();
  await capturePage(page, 'review', 'Question 1 of 5');
  await page.getByRole('button', { name: 'Preview in' }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await capturePage(page, 'review.hindi.dark', 'Question (Hindi)');
  await page.emulateMedia({ colorScheme: 'light' });

  const path = `/staff/questions/${questions[0].id}`;
  const { draft } = await expert.get(path);
  await getTextbox(page, 'Option A').fill('$g\\cos\\theta$');
  draft.source.en.text = draft.source.en.text.replace('solid', 'uniform solid');
  await expert.put(path, { revision: 1, draft });
  await clickButton(page, 'Save for review');
  await capturePage(page, 'editor.conflict', 'Theirs');
  await clickButton(page, 'Use their version');
  await selectMenuItem(page, 'More actions', 'Revisions and reviews');
  await capturePage(page, 'revisions', 'Restore revision 1');

  await openConsole(page, expert, `questions/${questions[4].id}`);
  await page.getByRole('img', { name: 'Correct answer' }).waitFor();
  await capturePage(page, 'editor.numeric', 'asks for changes');

  await openConsole(page, expert, 'questions/new');
  await capturePage(page, 'editor.new', 'Start typing');
  await selectOption(page, 'Subject', 'Chemistry');
  await getTextbox(page, 'Question').fill('Match the lists.');
  await clickButton(page, 'Match list');
  await page.keyboard.type('$\\ce{H2O}$');
  await getTextbox(page, 'Option A').fill('$\\frac{1}{$');
  await clickButton(page, 'Save for review');
  await page.getByText('Fix before saving').waitFor();
  await capturePage(page, 'editor.errors', 'is malformed');
});

test('import', async ({ page }) => {
  await openConsole(page, await signIn('expert@kasauti.example'), 'questions/import');
  await capturePage(page, 'import.upload', 'Drop a file');

  await chooseQuestionFile(
    page,
    '1;What is the unit of power?;Joule;Watt;Volt;Ohm;2\n2;What is the unit of charge?;Volt;Ohm;Coulomb;Tesla;3\n3;Find $\\frac{1}{$;Half;One;Two;Zero;1',
  );
  await capturePage(page, 'import.columns', 'What does each column hold?');
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Numbers from 1' }).click();
  await capturePage(page, 'import.keys', 'How are the answers written?');
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Physics' }).click();
  await capturePage(page, 'import.subject', 'Which subject');
  await clickButton(page, 'Continue');
  await capturePage(page, 'import.errors', 'is malformed');

  await page.getByRole('link', { name: 'Choose another file' }).click();
  await chooseQuestionFile(page, '');
  await capturePage(page, 'import.unreadable', 'The file has no questions.');
  await page.getByRole('link', { name: 'Upload again' }).click();
  await chooseQuestionFile(page, buildQuestionCsv(ROWS));
  await capturePage(page, 'import.preview', 'A solid sphere');
  await clickButton(page, 'Import 5 questions');
  await capturePage(page, 'import.done', '5 questions imported');

  await page.getByRole('link', { name: 'Import another file' }).click();
  await chooseQuestionFile(page, await readFile(new URL('../fixtures/figure.xlsx', import.meta.url)));
  await capturePage(page, 'import.figure', 'The graph shows');
});
