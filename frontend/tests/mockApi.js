import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '../api/client';

/** Answers the app's HTTP requests. An unregistered route gets 404. */
export const mockApi = new MockAdapter(apiClient);
