import { screen, userEvent } from '@testing-library/react-native';

import { buildReadyReport } from '../../tests/insightBuilders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import PerformanceReportScreen from './PerformanceReportScreen';

const REPORT_PATH = '/attempts/attempt-1/report';
const POLL_TIMEOUT_MS = 8000;

function renderReport(report) {
  mockApi.onGet(REPORT_PATH, { params: { language: 'en' } }).reply(200, report);
  return renderScreen(PerformanceReportScreen, { params: { attemptId: 'attempt-1' } });
}

it('shows the summary, topics, tips and findings', async () => {
  renderReport(buildReadyReport());

  expect(await screen.findByText('20 more marks were within reach')).toBeVisible();
  expect(screen.getByText('98.20')).toBeVisible();
  expect(screen.getByLabelText('Integral Calculus: 0 of 3')).toBeVisible();
  expect(screen.getByText('Expect to win back about 9 marks')).toBeVisible();
  expect(screen.getByText('Rushed errors')).toBeVisible();
  expect(screen.getByText('2 wrong · 1 skipped')).toBeVisible();
});

it("opens the solution of a tip's question", async () => {
  const { onNavigate } = renderReport(buildReadyReport());

  await userEvent.press(await screen.findByRole('button', { name: 'Show 2 more questions' }));
  await userEvent.press(screen.getByRole('button', { name: 'Solution to question 31' }));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Solutions',
    params: { attemptId: 'attempt-1', questionId: 'question-31' },
  });
});

it('shows mastery for the selected subject', async () => {
  renderReport(buildReadyReport());

  await userEvent.press(await screen.findByRole('tab', { name: 'Mathematics' }));

  expect(screen.getByLabelText('Integral Calculus: 21%')).toBeVisible();
  expect(screen.queryByLabelText('Kinematics: 88%')).toBeNull();
});

it('acceptance 12: offers Retry after a failure, and then lists the tips', async () => {
  renderReport({ status: 'failed', content: null });
  mockApi.onPost(`${REPORT_PATH}/retry`).reply(200, { status: 'generating', content: null });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Generating…')).toBeVisible();
  mockApi.resetHandlers();
  mockApi.onGet(REPORT_PATH).reply(200, buildReadyReport());

  expect(await screen.findByText('Revise Integral Calculus', {}, { timeout: POLL_TIMEOUT_MS })).toBeVisible();
});

it('keeps Retry and shows the error when the retry request fails', async () => {
  renderReport({ status: 'failed', content: null });
  mockApi.onPost(`${REPORT_PATH}/retry`).networkError();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/Cannot reach Kasauti/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
