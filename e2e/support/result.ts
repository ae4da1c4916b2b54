import type { Phone } from './phone';
import type { Site } from './site';

/** Sits both parts through the API. `answers` maps question ids to option keys. */
export async function sitAssessment(
  server: Site['server'],
  studentId: string,
  answers: ReadonlyMap<string, string>
): Promise<void> {
  const headers = { authorization: `Bearer ${await server.issueToken(studentId)}` };
  async function call(method: 'POST' | 'PUT', url: string, payload?: object) {
    const reply = await server.app.inject({ method, url, payload, headers });
    if (reply.statusCode >= 300) throw new Error(`${url}: ${reply.body}`);
    return reply;
  }
  for (const partId of ['P1', 'P2']) {
    const started = await call('POST', `/assessment/${partId}/start`);
    const attempt = `/attempts/${started.json<{ attempt: { id: string } }>().attempt.id}`;
    const own = [...answers].filter(([id]) => id.startsWith(partId));
    await Promise.all(
      own.map(([id, optionKey]) => call('PUT', `${attempt}/answers/${id}`, { optionKey }))
    );
    await call('POST', `${attempt}/submit`);
  }
}

/** Fills in the Result's form, and waits for the counts. */
export async function enterRank(phone: Phone, rank: string, category: string): Promise<void> {
  await phone.field('Rank').fill(rank);
  await phone.page.getByRole('radio', { name: category, exact: true }).click();
  await phone.button('Show seats').click();
  await phone.see('within your rank');
}
