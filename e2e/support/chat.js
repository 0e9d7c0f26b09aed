import { randomUUID } from 'node:crypto';

import { createStudent } from './api.js';
import { API_URL } from './environment.js';
import { clickButton, getVisibleText } from './pages.js';

export async function connectStudents(student, other) {
  const connection = await student.post('/connections', { toId: other.userId });
  await other.post(`/connections/${connection.id}/accept`);
}

/** Returns two connected students and the deep-link `path` of their chat. */
export async function createChat() {
  const riya = await createStudent();
  const arjun = await createStudent({ displayName: 'Arjun K.' });
  await connectStudents(riya, arjun);
  const { id } = await riya.post('/chats', { userId: arjun.userId });
  return { riya, arjun, chatId: id, path: `chats/${id}` };
}

export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await clickButton(page, 'Send');
}

export async function openMessageMenu(page, text) {
  await getVisibleText(page, text).last().click({ delay: 1000 });
}

export async function deleteMessage(page, text) {
  await openMessageMenu(page, text);
  await getVisibleText(page, 'Delete for everyone').click();
  await page.getByText('Delete for everyone').waitFor({ state: 'detached' });
  await clickButton(page.getByRole('alertdialog'), 'Delete');
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });
}

/** Sends `texts` as `user` over a socket of their own, which the browser of `page` provides. */
export function storeMessages(page, user, chatId, texts) {
  function sendAll({ url, token, frames }) {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'connect', token }));
    return new Promise((resolve) => {
      socket.onmessage = ({ data }) => {
        if (!['ready', 'message.ack'].includes(JSON.parse(data).type)) return;
        if (frames.length > 0) socket.send(JSON.stringify(frames.shift()));
        else resolve(socket.close());
      };
    });
  }
  const frames = texts.map((text) => ({ type: 'message.send', chatId, clientId: randomUUID(), text }));
  return page.evaluate(sendAll, { url: `${API_URL.replace('http', 'ws')}/ws`, token: user.token, frames });
}
