import { beforeAll, expect, it } from 'vitest';

import { collegeContent } from '../../app/test/support/colleges';
import { writeContent } from '../support/contentFiles';
import { type PhoneOptions, accessViolations } from '../support/phone';
import { describeInBrowser } from '../support/suite';
import { layoutFaults } from './layoutFaults';

describeInBrowser('the directory', ({ site, newPhone }) => {
  beforeAll(async () => {
    await site().load(writeContent(site().server.dataDir, collegeContent(96)));
  });

  async function onTheList(options?: PhoneOptions, student = {}) {
    const phone = await newPhone(options);
    await phone.signIn(await site().server.addStudent(student), 'colleges');
    await phone.see('100 colleges');
    return phone;
  }

  const heading = ({ page }, name) => page.getByRole('heading', { name, exact: true });

  it('acceptance check 3: course filter limit', async () => {
    const phone = await onTheList();
    await phone.button('Courses').click();
    const courses = phone.page.getByRole('checkbox');
    for (const index of [0, 1, 2, 3, 4]) await courses.nth(index).click();
    expect(await phone.page.getByText('Up to 5 courses').count()).toBe(0);
    await courses.nth(5).click();
    await phone.see('Up to 5 courses');
    expect(await courses.nth(5).isChecked()).toBe(false);
    expect(await phone.page.getByRole('checkbox', { checked: true }).count()).toBe(5);
    await phone.button('Done').click();
    await phone.see('Courses (5)');
    await phone.see(/^4 colleges$/);

    await phone.button('Courses (5)').click();
    await courses.nth(0).click();
    await phone.page.getByRole('checkbox', { name: /Orthopaedics/ }).click();
    await phone.button('Done').click();
    await phone.button(/^Riverside/).click();
    const lead = phone.page
      .getByRole('heading', { name: 'The courses you came for' })
      .locator('../..');
    await expect.poll(() => lead.getByRole('button').count()).toBe(5);
    expect(await lead.innerText()).toContain('MS Orthopaedics');
  });

  it('acceptance check 4: name search', async () => {
    const phone = await onTheList();
    await phone.field('Search colleges').pressSequentially('river');
    await phone.see(/^1 college$/);
    expect(await phone.button(/^Riverside/).innerText()).toMatch(
      /^Riverside Medical College\s+Kochi, Kerala\s+Government$/
    );

    await phone.button('Management').click();
    await phone.page.getByRole('checkbox', { name: 'Not known' }).click();
    await phone.button('Done').click();
    await phone.see('No colleges match');
    await phone.button('Clear filters').click();
    await phone.see('100 colleges');
    expect(await phone.field('Search colleges').inputValue()).toBe('');
  });

  it('returns to the list where it was, and starts a new search at the top', async () => {
    const phone = await onTheList();
    await phone.field('Search colleges').fill('town');
    await phone.see('96 colleges');
    await phone.button(/^Town Hospital 101/).hover();
    await phone.page.mouse.wheel(0, 4000);
    const row = phone.button(/^Town Hospital 152/);
    await row.click({ trial: true });
    const before = await row.boundingBox();
    await row.click();
    await heading(phone, 'Town Hospital 152').waitFor();
    await phone.button('Back').click();
    await expect.poll(() => row.boundingBox()).toEqual(before);
    expect(await phone.field('Search colleges').inputValue()).toBe('town');

    await phone.button('Clear search').click();
    const first = phone.button(/^Banyan/);
    await expect.poll(async () => (await first.boundingBox())?.y).toBeGreaterThan(100);
  });

  it('opens a college for the first time offline, by a tap and by a link', async () => {
    // The assessment's calls at launch follow one another, and a late one would be counted below.
    const phone = await onTheList({}, { entitlements: ['colleges', 'rankScope'] });
    // The list shows before the closing ranks are stored, and Rank Scope's form after.
    await phone.tab('Rank Scope').click();
    await phone.field('Rank').waitFor();
    await phone.tab('Colleges').click();
    await phone.goOffline();
    const asked: string[] = [];
    phone.page.on('request', (request) => asked.push(request.url()));
    await phone.button(/^Riverside/).click();
    await phone.button(/^MD Paediatrics/).click();
    await phone.see('Joint 2nd of 3 by closing rank');
    expect(asked).toEqual([]);

    await phone.open('colleges/C3');
    await phone.see('20,000');
    await phone.see('Data may be out of date');

    await phone.open('colleges/nowhere');
    await phone.see('College not found');
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.button('See all colleges').click();
    await phone.see('100 colleges');
  });

  it('leads with the seat of a Rank Scope row, and walks to a neighbour and back', async () => {
    const phone = await onTheList();
    await phone.open('rank-scope/results?rank=1600&year=2023&courses=MD-PAEDIATRICS');
    await phone.page.getByText('Riverside Medical College').filter({ visible: true }).click();
    await phone.see('The course you came for');
    const lead = phone.button(/^(MD|MS|DNB) /).first();
    expect(await lead.innerText()).toMatch(/^MD Paediatrics.*100 ranks short.*Near.*1,500/s);
    await phone.see('were within your rank in 2023');

    await lead.click();
    await phone.page.getByRole('radio', { name: '2024' }).click();
    const neighbour = phone.page.getByRole('link', { name: /^St. John's/ });
    await neighbour.click({ trial: true });
    const place = await neighbour.boundingBox();
    await neighbour.click();
    await heading(phone, "St. John's Hill Hospital").waitFor();
    expect(await phone.page.getByRole('dialog').count()).toBe(0);
    await phone.button('Back').click();
    await phone.see('Closing rank in 2024 · All India');
    await expect.poll(() => neighbour.boundingBox()).toEqual(place);
    await phone.button('Close').click();

    await phone.button(/^Rank 1,600/).click();
    await phone.page.getByRole('radio', { name: '2024' }).click();
    await phone.page.getByRole('radio', { name: 'OBC' }).click();
    await phone.button('Apply').click();
    await phone.see('900 ranks to spare');
    await phone.page.reload();
    await phone.see('Rank 1,600 · OBC');
    await phone.see('900 ranks to spare');
  });

  it.each([
    { width: 320, height: 568, colorScheme: 'dark', fontScale: 2 },
    { width: 412, colorScheme: 'light', fontScale: 1 },
  ] as const)('is whole and accessible at $width px and text × $fontScale', async (options) => {
    const phone = await onTheList(options);
    async function check() {
      await expect.poll(() => layoutFaults(phone.page)).toEqual([]);
      expect(await accessViolations(phone.page)).toEqual([]);
    }
    await check();
    await phone.open('colleges/C1');
    await phone.button(/Add your rank/).click();
    await phone.field('Rank').fill('1000');
    await phone.page.getByRole('switch', { name: 'PwD' }).click();
    await phone.page.getByRole('switch', { name: 'Include stray rounds' }).click();
    await check();
    await phone.button('Apply').click();
    const summary = phone.page.getByText('2 of 9 courses');
    const isInView = async () => {
      const { y, height } = (await summary.boundingBox())!;
      return y > 50 && y + height < phone.page.viewportSize()!.height;
    };
    await expect.poll(isInView).toBe(true);
    await check();
    await phone.page.reload();
    await expect.poll(isInView).toBe(true);
    await phone.button(/^MD Paediatrics/).click();
    await phone.see('3rd of 3 by closing rank');
    await check();
    const explain = phone.page
      .getByRole('dialog')
      .getByRole('button', { name: 'What the words mean' });
    await explain.click({ trial: true });
    const place = await explain.boundingBox();
    await explain.click();
    await heading(phone, 'Stray round').waitFor();
    await check();
    await phone.button('Close').click();
    await phone.see('3rd of 3 by closing rank');
    await expect.poll(() => explain.boundingBox()).toEqual(place);
  });
});
