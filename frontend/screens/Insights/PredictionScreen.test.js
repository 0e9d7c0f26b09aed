import { screen, userEvent } from '@testing-library/react-native';

import { buildPrediction } from '../../tests/insightBuilders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import { buildPendingAttempt, buildPublishedAttempt } from '../../tests/resultBuilders';
import PredictionScreen from './PredictionScreen';

const ATTEMPT_PATH = '/attempts/attempt-1';
const params = { attemptId: 'attempt-1' };

function renderPrediction(prediction) {
  mockApi.onGet(ATTEMPT_PATH).reply(200, buildPendingAttempt('submitted', { state: 'live' }));
  mockApi.onGet(`${ATTEMPT_PATH}/prediction`).reply(200, prediction);
  renderScreen(PredictionScreen, { params });
}

it('acceptance 10: shows ranges labelled as an estimate, with their basis', async () => {
  renderPrediction(buildPrediction());

  expect(await screen.findByText('88 – 97')).toBeVisible();
  expect(screen.getByText('168 – 214')).toBeVisible();
  expect(screen.getByText('Estimate')).toBeVisible();
  expect(screen.getByText('Between 81 and 99 percentile')).toBeVisible();
  expect(screen.getByText('3 of them marked for review')).toBeVisible();
});

it('says why the range is wide without history', async () => {
  renderPrediction(buildPrediction({ pastPercentiles: [] }, { predictedScoreLow: -4 }));

  expect(await screen.findByText(/That is why the range is wide/)).toBeVisible();
  expect(screen.getByText('−4 to 214')).toBeVisible();
});

it('names the provisional key as the basis after evaluation', async () => {
  renderPrediction(buildPrediction({ keyCorrectionCount: 2 }));

  expect(await screen.findByText('Room for 2 key corrections')).toBeVisible();
  expect(screen.queryByText('The answer key stays sealed')).toBeNull();
});

it('is replaced when the results publish between its two requests', async () => {
  mockApi.onGet(ATTEMPT_PATH).replyOnce(200, buildPendingAttempt('evaluated', { state: 'evaluated' }));
  mockApi.onGet(ATTEMPT_PATH).reply(200, buildPublishedAttempt());
  mockApi
    .onGet(`${ATTEMPT_PATH}/prediction`)
    .reply(409, { code: 'prediction_expired', message: 'published' });
  renderScreen(PredictionScreen, { params });

  expect(await screen.findByRole('button', { name: 'See your result' })).toBeVisible();
});

it('leads to the response sheet once the provisional key is out', async () => {
  mockApi.onGet(ATTEMPT_PATH).reply(200, buildPendingAttempt('evaluated', { state: 'evaluated' }));
  mockApi.onGet(`${ATTEMPT_PATH}/prediction`).reply(200, buildPrediction({ keyCorrectionCount: 2 }));
  const { onNavigate } = renderScreen(PredictionScreen, { params });

  await userEvent.press(await screen.findByRole('button', { name: 'Check my answers' }));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'ResponseSheet', params });
});
