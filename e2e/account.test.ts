import { expect, it } from 'vitest';

import { issueResetCode } from '../server/src/auth/resetCodes';
import { accessViolations } from './support/phone';
import { describeInBrowser } from './support/suite';

const HOLD_DATABASE_FILES = `(async () => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const file = (await folder.values().next()).value;
  while (!window.held) window.held = await file.createWritable().catch(() => null);
})()`;

describeInBrowser('signing in', ({ site, newPhone }) => {
  it('acceptance check 1: sign-in failure', async () => {
    const phone = await newPhone();
    const student = await site().server.addStudent();
    await phone.page.goto('/');
    await phone.submitSignIn({ ...student, password: 'not the password' });
    await phone.see('Wrong e-mail or password');
    expect(phone.page.url()).toMatch(/\/app\/sign-in$/);
    expect(await phone.field('E-mail').inputValue()).toBe(student.email);
    expect(await accessViolations(phone.page)).toEqual([]);
  });

  it('acceptance check 2: entitlement lock', async () => {
    const phone = await newPhone();
    const asked: string[] = [];
    phone.page.on('request', (request) => asked.push(new URL(request.url()).pathname));
    await phone.signIn(await site().server.addStudent({ entitlements: ['colleges'] }));
    await phone.tab('Assessment').click();
    await phone.see('Not included in your enrollment');
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.open('assessment/P1');
    await phone.see('Not included in your enrollment');
    expect(asked).toContain('/auth/login');
    expect(asked.filter((path) => /^\/(assessment|attempts|result)/.test(path))).toEqual([]);
  });

  it('tells a disabled student so', async () => {
    const phone = await newPhone();
    await phone.open('sign-in');
    await phone.submitSignIn(await site().server.addStudent({ active: false }));
    await phone.see('Account disabled');
    expect(phone.page.url()).toMatch(/\/app\/sign-in$/);
  });

  it('names each failure of the network or the server, and works when tried again', async () => {
    const phone = await newPhone();
    const student = await site().server.addStudent();
    await phone.page.clock.install();
    await phone.open('sign-in');
    const failures = {
      'No connection': (route) => route.abort(),
      'The server had a problem': (route) => route.fulfill({ status: 500, body: 'Oops' }),
      'The server is not available': (route) => route.fulfill({ status: 502, body: '<html>' }),
      'reply could not be read': (route) => route.fulfill({ body: '<html>Wi-Fi login</html>' }),
      'email: Invalid input': (route) => route.continue({ postData: '{"email":7,"password":"x"}' }),
      'took too long': () => phone.page.clock.fastForward(10_000),
    };
    for (const [message, fail] of Object.entries(failures)) {
      await phone.page.route('/auth/login', fail, { times: 1 });
      await phone.submitSignIn(student);
      await phone.see(message);
    }

    const busy = {
      status: 503,
      headers: { 'retry-after': '1' },
      json: { code: 'busy', message: '' },
    };
    // The server is busy twice, and beyond that until the notice has been looked at.
    let refusals = 0;
    let isSeen = false;
    await phone.page.route('/auth/login', (route) =>
      refusals++ < 2 || !isSeen ? route.fulfill(busy) : route.continue()
    );
    await phone.submitSignIn(student);
    await phone.see('the app will keep trying');
    expect(await accessViolations(phone.page)).toEqual([]);
    isSeen = true;
    await expect.poll(() => phone.tab('Profile').isVisible()).toBe(true);
  });

  it('shows Sign-in without the other screens, and says so if they never come', async () => {
    const phone = await newPhone();
    const student = await site().server.addStudent({ name: 'Śrī ₹' });
    await phone.page.route(/SignedIn-\w+\.js$/, (route) => route.abort());
    const script = phone.page.waitForResponse(/index-\w+\.js$/);
    await phone.open('profile');
    expect((await script).headers()['content-encoding']).toBe('br');
    await phone.submitSignIn(student);
    await phone.see('The app could not finish loading');
    await phone.page.unrouteAll();
    await phone.submitSignIn(student);
    await phone.see('Śrī ₹');
    const rupeeFont =
      '[...document.fonts].find((face) => face.family.includes("700") && face.unicodeRange.includes("20AD-20C0")).status';
    await expect.poll(() => phone.page.evaluate(rupeeFont)).toBe('loaded');
  });

  it('lets a locked-out student set a new password with a code, though its reply is lost', async () => {
    const phone = await newPhone();
    const { db, clock, addStudent } = site().server;
    const student = await addStudent({ name: 'Forgetful Student' });
    const { code } = await issueResetCode(db, student, clock.now());
    const guess = { email: student.email, password: 'not the password' };
    for (let tries = 0; tries < 10; tries++)
      await phone.page.request.post('/auth/login', { data: guess });
    await phone.open('sign-in');
    await phone.submitSignIn(guess);
    await phone.see(/15 minutes.*code/);
    await phone.button('Forgot password').click();
    await phone.see('for a one-time code');
    await expect.poll(() => phone.page.url()).toMatch(/\/app\/forgot-password$/);
    await phone.field('One-time code').fill('WRONG');
    await phone.page.getByLabel('New password', { exact: true }).fill('a longer phrase');
    await phone.button('Set new password').click();
    await phone.see('Wrong or expired code');
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.field('One-time code').fill(code.toLowerCase());
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await phone.page.route('/auth/reset-password', loseReply, { times: 1 });
    await phone.button('Set new password').click();
    await phone.see('No connection');
    await phone.button('Set new password').click();
    await phone.see('Password changed');
    await phone.button('Back to sign-in').click();
    await phone.submitSignIn({ ...student, password: 'a longer phrase' });
    await phone.tab('Profile').click();
    await phone.see('Forgetful Student');
  });

  it('keeps the keyboard’s focus in a sheet until Escape, and then gives it back', async () => {
    const phone = await newPhone();
    const { page } = phone;
    await phone.signIn(await site().server.addStudent(), 'assessment');
    await phone.button(/^Start/).click();
    await phone.button('Question palette').press('Enter');
    const focused = page.locator(':focus');
    await expect.poll(() => focused.getAttribute('role')).toBe('dialog');
    // A sheet that is slow to rise is mounted again, and its buttons with it.
    const top = async () => (await phone.button('Close').boundingBox())?.y;
    await expect.poll(top).toBeLessThan(page.viewportSize()!.height / 2);
    await page.keyboard.press('Tab');
    await expect.poll(() => page.getByRole('dialog').locator(':focus').count()).toBe(1);
    await page.keyboard.press('Shift+Tab');
    expect(await page.locator('[role="main"] :focus').count()).toBe(0);
    await page.keyboard.press('Escape');
    await expect.poll(() => focused.getAttribute('aria-label')).toBe('Question palette');
  });

  it('revokes the token at sign-out', async () => {
    const phone = await newPhone();
    const { db, addStudent } = site().server;
    const student = await addStudent();
    const tokens = () =>
      db.selectFrom('tokens').selectAll().where('studentId', '=', student.id).execute();
    await phone.signIn(student, 'profile');
    expect(await tokens()).toHaveLength(1);
    await phone.button('Sign out').click();
    await expect.poll(tokens).toEqual([]);
    await phone.open('profile');
    await phone.see('Forgot password');
  });

  it('leads the next student to none of the last one’s addresses by Back', async () => {
    const phone = await newPhone();
    const { page } = phone;
    const { addStudent } = site().server;
    await phone.signIn(await addStudent(), 'rank-scope/results?rank=4321&category=SC');
    await page.waitForURL(/4321/);
    await phone.open('profile');
    await phone.button('Sign out').click();
    await phone.submitSignIn(await addStudent());
    await page.waitForURL(/colleges$/);
    await page.goBack();
    await phone.tab('Profile').waitFor();
    expect(page.url()).not.toContain('4321');
  });

  it('tells a second tab to wait for the first, and opens once that is closed', async () => {
    const phone = await newPhone();
    await phone.signIn(await site().server.addStudent());
    const second = await phone.context.newPage();
    await second.goto('/app/profile');
    await second.getByText('The app is open in another tab').waitFor();
    await phone.page.close();
    await second.getByRole('button', { name: 'Try again' }).click();
    await expect.poll(() => second.getByText('Enrollment ID').isVisible()).toBe(true);
  });

  it('opens by itself once an earlier page has let go of the database files', async () => {
    const phone = await newPhone();
    await phone.signIn(await site().server.addStudent());
    await phone.page.goto('/health');
    const holder = await phone.context.newPage();
    await holder.goto('/health');
    await holder.evaluate(HOLD_DATABASE_FILES);
    await phone.open('profile');
    await phone.page.waitForEvent('load');
    await holder.close();
    await expect.poll(() => phone.page.getByText('Enrollment ID').isVisible()).toBe(true);
  });
});
