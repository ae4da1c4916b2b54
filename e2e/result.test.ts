import { beforeAll, expect, it } from 'vitest';

import { seedSample } from '../server/src/sample/seed';
import { answerSheet, ratingsOf } from '../server/test/assessment/scoring/answerSheet';
import { type Phone, accessViolations } from './support/phone';
import { describeInBrowser } from './support/suite';

const SHARE = 'Download PDF / Share';
const likesChildren = {
  statement: (dimension) => ratingsOf('Paediatrics')[dimension],
  situation: (specialty) => (specialty === 'Paediatrics' ? 5 : 3),
  goal: (first, second) => [first, second].sort()[0],
};
const AIM = 'Your aim is to teach and do research. Start by exploring Paediatrics.';

/** Taps the button, and gives the HTML and the file name that reach the print dialog. */
async function printed({ page, button }: Phone) {
  await page.evaluate(`window.printing = new Promise((resolve) => {
    document.addEventListener('load', ({ target }) => {
      target.contentWindow.print = () => resolve({
        html: '<!doctype html>' + target.contentDocument.documentElement.outerHTML,
        title: document.title,
        rule: target.contentWindow.getComputedStyle(target.contentDocument.querySelector('header')).borderBottomStyle,
      });
    }, { capture: true, once: true });
  }), null`);
  await button(SHARE).click();
  return page.evaluate<{ html: string; title: string; rule: string }>('window.printing');
}

describeInBrowser('the result', ({ site, newPhone }) => {
  beforeAll(() => seedSample(site().server.db));

  async function sit(student, sheet) {
    const { server } = site();
    const token = await server.issueToken(student.id);
    async function call(method, url, payload?) {
      const headers = { authorization: `Bearer ${token}` };
      const reply = await server.app.inject({ method, url, payload, headers });
      expect(reply.statusCode, reply.body).toBeLessThan(300);
      return reply.json();
    }
    for (const partId of ['P1', 'P2']) {
      const { attempt } = await call('POST', `/assessment/${partId}/start`);
      await Promise.all(
        [...answerSheet(sheet)]
          .filter(([id]) => id.startsWith(partId))
          .map(([id, optionKey]) =>
            call('PUT', `/attempts/${attempt.id}/answers/${id}`, { optionKey })
          )
      );
      await call('POST', `/attempts/${attempt.id}/submit`);
    }
  }

  async function studentWhoAnswered(sheet, details = {}) {
    const student = await site().server.addStudent(details);
    await sit(student, sheet);
    return student;
  }

  it('acceptance check 10: pending result', async ({ onTestFinished }) => {
    const { server } = site();
    server.holdScoring();
    onTestFinished(() => server.releaseScoring());
    const phone = await newPhone();
    await phone.signIn(await studentWhoAnswered(likesChildren), 'result');
    await phone.see('Your result is being prepared');
    expect(await accessViolations(phone.page)).toEqual([]);

    server.releaseScoring();
    await phone.see(AIM);
    const rankings = phone.page.getByRole('list', { name: 'Specialty rankings' });
    expect(await rankings.getByRole('listitem').count()).toBe(30);
    expect(await rankings.getByRole('listitem').first().innerText()).toMatch(/^1\s+Paediatrics/);
    await phone.button('Find seats in Rank Scope: Paediatrics').waitFor();
    expect(await accessViolations(phone.page)).toEqual([]);
  });

  it('has no result before Part 2, and the Refresh button brings one that failed', async () => {
    const { server } = site();
    const phone = await newPhone();
    const student = await server.addStudent();
    await phone.signIn(student, 'result');
    await phone.see('No result yet');
    expect(await accessViolations(phone.page)).toEqual([]);
    await sit(student, {});
    await phone.button('Refresh').click();
    await phone.see('We could not prepare your result; contact the institute');
    await phone.see('You answered 0 of 140 scored questions, and a result needs at least 70.');
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.button('Back').click();
    await phone.tab('Assessment').waitFor();
  });

  it("opens Rank Scope with a specialty's courses chosen", async () => {
    const phone = await newPhone();
    await phone.signIn(await studentWhoAnswered(likesChildren), 'result');
    await phone.button('Find seats in Rank Scope: Paediatrics').click();
    await phone.page.getByRole('textbox', { name: /rank/i }).fill('1');
    await phone.button('Estimate').click();
    await phone.page.waitForURL(/rank-scope\/results/);

    const courses = await site().server.db.selectFrom('courses').selectAll().execute();
    const codes = courses.filter(({ name }) => /^(Paediatrics|Child Health)$/.test(name));
    expect(codes.length).toBeGreaterThan(1);
    expect(new URL(phone.page.url()).searchParams.get('courses').split(',').sort()).toEqual(
      codes.map(({ code }) => code).sort()
    );
  });

  it('has no link to Rank Scope for a student whose enrollment lacks it', async () => {
    const phone = await newPhone();
    const entitlements = ['colleges', 'assessment'];
    await phone.signIn(await studentWhoAnswered(likesChildren, { entitlements }), 'colleges');
    await phone.see(/Sample data/);
    await phone.open('result');
    await phone.see(AIM);
    expect(await phone.button(/^Find seats/).count()).toBe(0);
  });

  it('clips nothing at 320 px with text at 200%, in the dark', async () => {
    const phone = await newPhone({ width: 320, height: 640, fontScale: 2, colorScheme: 'dark' });
    const sheet = { ...likesChildren, check: () => null };
    await phone.signIn(await studentWhoAnswered(sheet), 'result');
    await phone.button('Find seats in Rank Scope: Paediatrics').waitFor();
    const clipped = await phone.page.getByRole('main').evaluate((main) =>
      [...main.querySelectorAll('[dir=auto]')]
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < 0 || right > 320 || text.scrollWidth > text.clientWidth + 1;
        })
        .map((text) => text.textContent)
    );
    expect(clipped).toEqual([]);
    expect(await accessViolations(phone.page)).toEqual([]);
  });

  it.each(["<b>O'Neil & Co</b>", 'डॉ. उदाहरण'])(
    'prints one page for %s, offline after a restart',
    async (name) => {
      const phone = await newPhone();
      // All three caveats, which lengthen the page.
      const sheet = { statement: likesChildren.statement, check: () => null };
      await phone.signIn(await studentWhoAnswered(sheet, { name }), 'result');
      await phone.see('Start by exploring Paediatrics.');
      await phone.goOffline();
      await phone.open('result');
      await phone.see('Could not refresh: No connection');

      const { html, title, rule } = await printed(phone);
      expect(title).toMatch(/^Specialty-result-./);
      // The server's content security policy lets the page's own style through.
      expect(rule).toBe('solid');

      const paper = await phone.context.newPage();
      await paper.setContent(html);
      expect(await paper.locator('h1').innerText()).toBe(name);
      expect(await paper.getByRole('row').count()).toBe(30);
      const pdf = await paper.pdf({ preferCSSPageSize: true });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  );
});
