import { beforeAll, expect, it } from 'vitest';

import { seedSample } from '../server/src/sample/seed';
import { answerSheet, ratingsOf } from '../server/test/assessment/scoring/answerSheet';
import { type Phone, accessViolations } from './support/phone';
import { enterRank, sitAssessment } from './support/result';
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

  async function studentWhoAnswered(sheet, details = {}) {
    const student = await site().server.addStudent(details);
    await sitAssessment(site().server, student.id, answerSheet(sheet));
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
    await phone.see('DM or DrNB in Neonatology');
    const rankings = phone.page.getByRole('list', { name: 'Specialty rankings' });
    expect(await rankings.getByRole('listitem').count()).toBe(30);
    expect(await rankings.getByRole('listitem').first().innerText()).toMatch(/^1\s+Paediatrics/);
    await enterRank(phone, '12000', 'General');
    await expect.poll(() => rankings.getByText(/^[\d,]+ within your rank$/).count()).toBe(30);
    expect(await accessViolations(phone.page)).toEqual([]);
  });

  it('has no result before Part 2, and the Refresh button brings one that failed', async () => {
    const { server } = site();
    const phone = await newPhone();
    const student = await server.addStudent();
    await phone.signIn(student, 'result');
    await phone.see('No result yet');
    expect(await accessViolations(phone.page)).toEqual([]);
    await sitAssessment(server, student.id, new Map());
    await phone.button('Refresh').click();
    await phone.see('We could not prepare your result; contact the institute');
    await phone.see('You answered 0 of 142 questions, and a result needs at least 71.');
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.button('Back').click();
    await phone.tab('Assessment').waitFor();
  });

  it('has no link to Rank Scope for a student whose enrollment lacks it', async () => {
    const phone = await newPhone();
    const entitlements = ['colleges', 'assessment'];
    await phone.signIn(await studentWhoAnswered(likesChildren, { entitlements }), 'colleges');
    await phone.see(/Sample data/);
    await phone.open('result');
    await phone.see(AIM);
    expect(await phone.page.getByText(/within (your rank|reach)/).count()).toBe(0);
  });

  it('clips nothing at 320 px with text at 200%, in the dark', async () => {
    const phone = await newPhone({ width: 320, height: 640, fontScale: 2, colorScheme: 'dark' });
    const sheet = { ...likesChildren, check: () => null };
    await phone.signIn(await studentWhoAnswered(sheet), 'result');
    await enterRank(phone, '12000', 'General');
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

  it('leads to rows of seats and back, and prints them, offline after a restart', async () => {
    const name = "<b>O'Neil</b> डॉ. उदाहरण";
    const phone = await newPhone();
    // All three caveats, which lengthen the pages.
    const sheet = { statement: likesChildren.statement, check: () => 5 };
    await phone.signIn(await studentWhoAnswered(sheet, { name }), 'result');
    await enterRank(phone, '12000', 'SC');
    await phone.goOffline();
    await phone.open('result');
    await phone.see('Could not refresh: No connection');

    const link = phone.button(/^Paediatrics: \d+ within your rank/);
    const [, count] = (await link.innerText()).match(/(\d+) within your rank/);
    expect(Number(count)).toBeGreaterThan(0);
    await link.click();
    await phone.see(new RegExp(` · ${count} within · `));
    await phone.page.waitForURL(/rank-scope/);
    const address = Object.fromEntries(new URL(phone.page.url()).searchParams);
    expect(address).toMatchObject({ rank: '12000', category: 'SC' });
    const courses = await site().server.db.selectFrom('courses').selectAll().execute();
    const own = courses.filter((course) => /^(Paediatrics|Child Health)$/.test(course.name));
    expect(own.length).toBeGreaterThan(1);
    expect(address.courses.split(',').sort()).toEqual(own.map(({ code }) => code).sort());
    await phone.button('Back').click();

    const { html, title, rule } = await printed(phone);
    expect(title).toMatch(/^Specialty-result-./);
    // The server's content security policy lets the page's own style through.
    expect(rule).toBe('solid');

    const paper = await phone.context.newPage();
    await paper.setContent(html);
    expect(await paper.locator('h1').innerText()).toBe(name);
    const rows = paper.locator('.rankings').getByRole('row');
    expect(await rows.count()).toBe(30);
    expect(await rows.first().innerText()).toContain(`${count} within your rank`);
    // The pages take the device's font, which can be a wide one.
    await paper.addStyleTag({ content: "body { font-family: 'DejaVu Sans', Verdana; }" });
    const pdf = await paper.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBeLessThanOrEqual(3);
  });
});
