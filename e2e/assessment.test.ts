import type { Locator } from 'playwright-core';
import { expect, it } from 'vitest';

import type { Attempt } from '@mcg/core';

import { reopenPart } from '../server/src/assessment/reopen';
import { resetAssessment } from '../server/src/assessment/reset';
import { signedIn } from '../server/test/api/client';
import { type Phone, type PhoneOptions, accessViolations } from './support/phone';
import { describeInBrowser } from './support/suite';

const option = ({ page }: Phone, index: number) => page.getByRole('radio').nth(index);
const card = ({ page }: Phone, name: string) => page.getByRole('region', { name });
const SAVED = /^Saved$/;

/** Picks these options from question 1 on, with one tap each, and ends at the question after. */
async function answer(phone: Phone, ...indexes: number[]) {
  for (const [position, index] of indexes.entries()) {
    await option(phone, index).click();
    await phone.see(`Question ${position + 2} of`);
  }
}

/** Two taps on one spot, 150 ms apart by the page's clock, which must be paused. */
async function doubleTap({ page }: Phone, control: Locator) {
  await control.click();
  await page.clock.runFor(150);
  await page.mouse.down();
  await page.mouse.up();
}

describeInBrowser('the timed assessment', ({ site, newPhone }) => {
  async function inPartOne(options?: PhoneOptions) {
    const { server } = site();
    const student = await signedIn(server);
    const phone = await newPhone(options);
    await phone.signIn(student, 'assessment');
    await phone.button('Start').click();
    await phone.see('Question 1 of 71');
    const attempts = (): Promise<Attempt[]> => student.attempts();
    const stored = async () =>
      Object.fromEntries(
        (await attempts()).flatMap(({ answers }) => answers.map((a) => [a.questionId, a.optionKey]))
      );
    /** Moves the server's clock to this long before the running part ends. */
    const leave = async (ms: number) =>
      server.clock.advance(
        Date.parse((await attempts()).at(-1)?.endsAt ?? '') - server.clock.now() - ms
      );
    return { server, student, phone, attempts, stored, leave };
  }

  it('acceptance check 7: answers survive restart', async () => {
    const { phone, stored } = await inPartOne();
    await answer(phone, 0, 3, 1);
    await phone.button('Prev').click();
    await option(phone, 4).click();
    await expect.poll(stored).toMatchObject({ 'P1-Q3': '5' });
    await phone.see(SAVED);
    // Offline, so that nothing but the phone's own storage can supply them.
    await phone.goOffline();
    await phone.open();
    await card(phone, 'Part 1').getByText('3/71 answered').waitFor();
    await phone.button('Resume').click();
    for (const [order, index] of [
      [3, 4],
      [2, 3],
      [1, 0],
    ] as const) {
      await phone.see(`Question ${order} of 71`);
      expect(await option(phone, index).isChecked()).toBe(true);
      if (order > 1) await phone.button('Prev').click();
    }
    await phone.see('3/71 answered');
  });

  it('acceptance check 8: timer expiry', async () => {
    const { phone, attempts, leave } = await inPartOne();
    await leave(50_000);
    await phone.returnToForeground();
    await phone.page.getByRole('timer', { name: /^Last minute/ }).waitFor();
    expect(await accessViolations(phone.page)).toEqual([]);
    await leave(5000);
    await phone.returnToForeground();
    await phone.see('Time is up. Part 1 is submitted');
    expect(await accessViolations(phone.page)).toEqual([]);
    const [first] = await attempts();
    expect(first).toMatchObject({ state: 'submitted', submittedAt: first?.endsAt });

    await phone.button('Go to overview').click();
    await card(phone, 'Part 2').getByRole('button', { name: 'Start' }).click();
    await phone.see('Career goals');
    await expect.poll(() => phone.page.url()).toMatch(/\/app\/assessment\/P2$/);
  });

  it('acceptance check 9: offline answer queue', async () => {
    const { phone, stored } = await inPartOne();
    await phone.goOffline();
    await answer(phone, 3);
    await phone.see('Saved on device');
    expect(await stored()).toEqual({});
    await phone.goOnline();
    await phone.see(SAVED);
    expect(await stored()).toEqual({ 'P1-Q1': '4' });
  });

  it('keeps an answer through a Wi-Fi login page, a restart and the end of the part', async () => {
    const { phone, stored, leave } = await inPartOne();
    await phone.context.route('**/attempts/**', (route) =>
      route.fulfill({ status: 404, contentType: 'text/html', body: '<h1>Log in to Wi-Fi</h1>' })
    );
    await answer(phone, 1);
    await phone.see('Saved on device');
    await leave(-60_000);
    await phone.page.reload();
    await phone.see('Saved on device and waiting to be sent: 1 answer.');
    await phone.context.unroute('**/attempts/**');
    await phone.returnToForeground();
    await expect.poll(stored).toEqual({ 'P1-Q1': '2' });
  });

  it('shows both parts as submitted to another phone, after the first was killed', async () => {
    const { phone, student, leave } = await inPartOne();
    await answer(phone, 0, 1, 2);
    await phone.see(SAVED);
    await phone.page.close();
    await leave(-1000);

    const other = await newPhone();
    await other.signIn(student, 'assessment');
    await card(other, 'Part 1').getByText('Submitted').waitFor();
    await card(other, 'Part 1').getByText('3/71 answered').waitFor();
    await other.button('Start').click();
    await other.see('Question 1 of 71');
    await other.page.goto('about:blank');
    await leave(-1000);
    await other.open('assessment');
    await other.button('View result').click();
    await other.see('We could not prepare your result');
  });

  it('lets a student start again after a reset with answers still queued', async () => {
    const { server, student, phone, stored } = await inPartOne();
    await phone.goOffline();
    await answer(phone, 0, 1);
    await phone.button('Submit part').click();
    await phone.button('Submit').click();
    await phone.see('2 answers and your submission');
    await resetAssessment(server.db, student.id);
    await phone.goOnline();
    await phone.returnToForeground();
    await phone.see('2 answers did not count. Your institute has reset your assessment.');
    await phone.see('Not started');

    await phone.page.reload();
    await phone.see('2 answers did not count');
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.button('Start').click();
    await phone.see('Question 1 of 71');
    expect(await phone.page.getByText('did not count').count()).toBe(0);
    await answer(phone, 4);
    await phone.see(SAVED);
    expect(await stored()).toEqual({ 'P1-Q1': '5' });
  });

  it('keeps the part after a lost reply to Start, and leads to the result after a reopening', async () => {
    const { server } = site();
    const student = await signedIn(server);
    await student.submit(await student.start('P1'));
    const phone = await newPhone({ width: 360, height: 740 });
    await phone.page.clock.install();
    await phone.signIn(student, 'assessment');
    await phone.context.route('**/start', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await phone.button('Start').click();
    await phone.see('Your last Start was not confirmed');
    await phone.context.unroute('**/start');
    server.clock.advance(3_600_000);
    await phone.page.reload();
    await phone.button('Start').click();
    await phone.see('Question 1 of 71');
    await phone.page.getByRole('timer', { name: /^2[45]:\d\d left/ }).waitFor();

    const tabs = await phone.page.getByRole('tablist', { name: 'Sections' }).getByRole('tab').all();
    expect(tabs).toHaveLength(3);
    for (const tab of tabs) {
      const { x, width } = (await tab.boundingBox())!;
      expect(x >= 0 && x + width <= 360).toBe(true);
    }
    // A running clock would let a stall part the two taps. It pauses only at a time still to come.
    await phone.page.clock.pauseAt(Date.now() + 60_000);
    await doubleTap(phone, phone.button('Next'));
    await phone.page.clock.runFor(400);
    await doubleTap(phone, option(phone, 0));
    await phone.page.clock.resume();
    await phone.see('Question 3 of 71');
    // A key press stands for a screen reader's, which never moves on.
    await option(phone, 1).press('Enter');
    await phone.see('2/71 answered');
    await phone.page.waitForTimeout(600);
    await phone.see('Question 3 of 71');

    await phone.button('Submit part').click();
    await phone.button('Submit').click();
    await phone.see('We could not prepare your result');
    await reopenPart({ db: server.db, now: server.clock.now }, student.id, 'P2', 300_000);
    await phone.open('profile');
    await phone.see('Part 2 is running');
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.button('Sign out').click();
    await phone.see('Signing out does not stop the timer');
    await phone.button('Stay signed in').click();
    await phone.button(/^Part 2 is running/).click();
    await phone.see('2/71 answered');
  });

  it('keeps the options in place on a small phone, opens the palette there, and is accessible', async () => {
    const { phone } = await inPartOne({ width: 320, height: 568, colorScheme: 'dark' });
    const places = () =>
      Promise.all(
        [option(phone, 0), option(phone, 4), phone.button('Next')].map((one) => one.boundingBox())
      );
    const first = await places();
    await answer(phone, 2);
    expect(await places()).toEqual(first);
    await phone.tab('Working life').click();
    await phone.see('Question 56 of 71');
    expect(await places()).toEqual(first);
    expect(await accessViolations(phone.page)).toEqual([]);

    await phone.button('Question palette').click();
    await phone.button('Question 1, answered').waitFor();
    const top = async (name) => (await phone.button(name).boundingBox())?.y ?? NaN;
    const inView = async () => (await top(/, current$/)) + 44 < (await top(/first unanswered/));
    await expect.poll(inView).toBe(true);
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.button('Go to first unanswered').click();
    await phone.see('Question 2 of 71');
    await phone.button('Submit part').click();
    await phone.see('70 questions are unanswered');
    expect(await accessViolations(phone.page)).toEqual([]);
  });
});
