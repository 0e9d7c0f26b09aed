import { randomUUID } from 'node:crypto';

import { API_URL } from './environment.js';

export async function callApi(method, path, body, token) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${API_URL}${path}`, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a user whose methods call the API with their token. */
export async function signIn(email, roles) {
  const { token, userId } = await callApi('POST', '/dev/sign-in', { email, roles });
  const bindMethod = (method) => (path, body) => callApi(method, path, body, token);
  return {
    email,
    token,
    userId,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export async function createStudent(profile) {
  const student = await signIn(generateEmail());
  await student.patch('/me', {
    displayName: 'Riya S.',
    targetExam: 'JEE',
    interests: ['Physics'],
    language: 'en',
    ...profile,
  });
  return student;
}

export function createStaff(...roles) {
  return signIn(generateEmail(), roles);
}

export async function getServerTimeMs() {
  return Date.parse((await callApi('GET', '/time')).now);
}

/** Advances the server clock and runs the jobs that are due. */
export function advanceClock(advanceSec) {
  return callApi('POST', '/dev/clock', { advanceSec });
}

export async function advanceClockTo(time, offsetSec = 0) {
  const remainingSec = (Date.parse(time) - (await getServerTimeMs())) / 1000 + offsetSec;
  return advanceClock(Math.max(0, remainingSec));
}

export async function readLatestCode(address) {
  const { text } = await callApi('GET', `/dev/messages/${encodeURIComponent(address)}`);
  return text.match(/[0-9]{6}/)[0];
}
