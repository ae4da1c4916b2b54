import { act, screen, waitFor } from '@testing-library/react-native';

import { launch, returnToForeground, signedInPhone, tap } from '../support/launch';
import { runApp } from '../support/sitting';

const PREPARING = 'Your result is being prepared';
const findings = (aim) => ({
  aim,
  specialtyRanks: [{ specialty: 'Paediatrics', score: 80, rank: 1 }],
});

it('holds back a result while an answer is unsent, then shows the one that counts it', async () => {
  const { server, account, device } = await signedInPhone();
  account.attempts.submit(account.attempts.start('P1').id);
  const { sitting, stop } = await runApp(server, account, device);
  stop();
  await sitting.start('P2');
  await sitting.pick('P2', 'P2-1', '3');
  server.clock.advance(601_000);
  account.attempts.score(findings('Scored without it'));

  server.failure = (call) => (call === 'saveAnswer' ? 'timeout' : null);
  const app = launch(device, 'result');
  await screen.findByText(PREPARING);
  expect(screen.queryByText('Scored without it')).toBeNull();

  server.failure = (call) => {
    if (call === 'result' && account.attempts.all()[1]?.answeredCount === 1) {
      account.attempts.score(findings('Scored with it'));
    }
    return null;
  };
  await act(async () => returnToForeground());
  await screen.findByText('Scored with it');

  app.unmount();
  server.failure = () => 'offline';
  launch(device, 'result');
  expect(await screen.findByText('Scored with it')).toBeVisible();
});

it('shows a result as being prepared when Part 2 was submitted offline', async () => {
  const { server, account, device } = await signedInPhone();
  account.attempts.submit(account.attempts.start('P1').id);
  const { sitting, stop } = await runApp(server, account, device);
  stop();
  await sitting.refresh();
  await sitting.start('P2');
  await sitting.submit('P2');
  server.failure = () => 'offline';
  launch(device, 'result');
  expect(await screen.findByText(PREPARING)).toBeVisible();
});

it('has no result, and asks for none, while a part is open', async () => {
  const { server, account, device } = await signedInPhone();
  account.attempts.submit(account.attempts.start('P1').id);
  account.attempts.start('P2');
  launch(device, 'result');
  expect(await screen.findByText('No result yet')).toBeVisible();
  expect(server.calls).not.toContain('result');
});

it('says on the Result screen how many answers did not count, until that is read', async () => {
  const { server, account, device } = await signedInPhone();
  account.attempts.submit(account.attempts.start('P1').id);
  const { sitting, stop } = await runApp(server, account, device);
  stop();
  await sitting.start('P2');
  server.clock.advance(-5000);
  account.attempts.submit(account.attempts.start('P2').id);
  account.attempts.score(findings('Submitted on another phone'));
  await sitting.pick('P2', 'P2-1', '3');

  launch(device, 'result');
  await screen.findByText('1 answer did not count. The part had already closed.');
  await screen.findByText('Submitted on another phone');
  await tap('OK');
  await waitFor(() => expect(screen.queryByText(/did not count/)).toBeNull());
});

it('asks again at Refresh, even while the questions are still downloading', async () => {
  const { server, account, device } = await signedInPhone();
  let finishDownload;
  const download = new Promise((resolve) => (finishDownload = resolve));
  function connect(onServerTime) {
    const api = server.connect(onServerTime);
    const withToken = (token) => {
      const calls = api.withToken(token);
      return { ...calls, assessment: () => download.then(calls.assessment) };
    };
    return { ...api, withToken };
  }
  launch({ ...device, connect }, 'result');
  await screen.findByText('No result yet');

  for (const partId of ['P1', 'P2']) account.attempts.submit(account.attempts.start(partId).id);
  account.attempts.score(findings('Sat on another phone'));
  await tap('Refresh');
  finishDownload();
  expect(await screen.findByText('Sat on another phone')).toBeVisible();
});
