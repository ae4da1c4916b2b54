import { expect, it } from 'vitest';

import { accessViolations } from './support/phone';
import { describeInBrowser } from './support/suite';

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
});
