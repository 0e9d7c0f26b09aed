import { createStudent } from './api.js';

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
  return { riya, arjun, path: `chats/${id}` };
}

export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
