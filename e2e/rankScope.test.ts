import { beforeAll, expect, it } from 'vitest';

import { contentWithRanks } from '../app/test/support/ranks';
import { writeContent } from './support/contentFiles';
import { type Phone, accessViolations } from './support/phone';
import { describeInBrowser } from './support/suite';

// 2024 has one seat. 2023 has 200, two at each college, closing at 5,001 to 5,200.
const content = contentWithRanks([
  { collegeId: 'C0', closingRank: 1000 },
  { collegeId: 'C0', category: 'SC', closingRank: 9000 },
  ...Array.from({ length: 200 }, (_, n) => ({
    year: 2023,
    collegeId: `C${Math.floor(n / 2)}`,
    courseCode: n % 2 === 0 ? 'MD-PAEDIATRICS' : 'MS-SURGERY',
    closingRank: 5001 + n,
  })),
]);

async function estimate(phone: Phone, rank: string) {
  await phone.field('Rank').fill(rank);
  await phone.button('Estimate').click();
}

const tick = (phone: Phone, college: number, course = 'MD Paediatrics') =>
  phone.page.getByRole('checkbox', { name: `Invented College C${college}, ${course}` });

/** Turns the wheel until `text` is in the list. */
const scrollTo = (phone: Phone, text: string, pixels: number) =>
  expect
    .poll(async () => {
      await phone.page.mouse.move(150, 400);
      await phone.page.mouse.wheel(0, pixels);
      return phone.page.getByTestId('match').filter({ hasText: text }).count();
    })
    .toBe(1);

describeInBrowser('Rank Scope', ({ site, newPhone }) => {
  beforeAll(() => site().load(writeContent(site().server.dataDir, content)));

  async function signedIn(path: string, options = {}) {
    const phone = await newPhone(options);
    await phone.signIn(await site().server.addStudent(), path);
    return phone;
  }

  it('acceptance check 5: near match', async () => {
    const phone = await signedIn('rank-scope', { width: 320, height: 568 });
    await phone.button('More options').click();
    expect(await accessViolations(phone.page)).toEqual([]);
    await estimate(phone, '1080');
    await phone.see('Near (within 10%)');
    await phone.see('not a prediction or guarantee');
    const row = await phone.page.getByTestId('match').boundingBox();
    expect(row.y + row.height).toBeLessThan(568);
    expect(await accessViolations(phone.page)).toEqual([]);

    await phone.button('Back').click();
    await estimate(phone, '1200');
    await phone.see('No colleges in previous data for this rank and filters');
    expect(await phone.page.getByTestId('match').count()).toBe(0);
    await phone.button('Data of 2023 (200 matches)').waitFor();
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.button('Data of 2023 (200 matches)').click();
    await phone.see('200 matches · 200 within · 0 near');
  });

  it('acceptance check 6: save search', async () => {
    const phone = await signedIn('rank-scope', { colorScheme: 'dark' });
    await phone.field('Rank').waitFor();
    expect(await accessViolations(phone.page)).toEqual([]);
    await estimate(phone, '900');
    await phone.button('Save search').click();
    await phone.field('Name').fill('Plan A');
    expect(await accessViolations(phone.page)).toEqual([]);
    await phone.button('Save').click();
    await phone.see('Saved as “Plan A”');
    await phone.button('Back').click();
    await phone.button('Saved searches').click();
    await phone.button(/^Plan A/).waitFor();
    expect(await accessViolations(phone.page)).toEqual([]);

    await phone.button('Delete Plan A').click();
    await phone.button('Delete').click();
    await phone.see('No saved searches');
    await Promise.all([phone.page.waitForResponse('**/saved-searches'), phone.page.reload()]);
    await phone.see('No saved searches');
    expect(await site().server.db.selectFrom('savedSearches').selectAll().execute()).toEqual([]);
  });

  it('keeps ticks on their seats through scrolling, and Edit search, and drops them for a new estimate', async () => {
    const phone = await signedIn('rank-scope/results?rank=5003&year=2023');
    const ticked = phone.page.getByRole('checkbox', { checked: true });
    await tick(phone, 0).click();
    expect(await phone.button('Compare').isDisabled()).toBe(true);
    await tick(phone, 0, 'MS Surgery').click();
    // The first rows stay mounted, and this one is among those that the list reuses.
    await tick(phone, 3).click();
    await scrollTo(phone, '5,200', 4000);
    const inFirstRows = ticked.and(phone.page.getByLabel('Invented College C0,'));
    expect([await ticked.count(), await inFirstRows.count()]).toEqual([2, 2]);
    expect(await phone.page.getByTestId('match').count()).toBeLessThan(60);
    await scrollTo(phone, '5,007', -40_000);
    await expect.poll(() => ticked.count()).toBe(3);
    await tick(phone, 3).uncheck();

    await phone.button('Compare').click();
    const compared = async () => {
      await phone.see('not a prediction or guarantee');
      await phone.page.getByRole('cell', { name: 'Bond Not known' }).last().waitFor();
      await expect.poll(() => phone.page.getByRole('cell', { name: /^Bond$/ }).count()).toBe(0);
      return (await phone.page.getByRole('table').innerText()).replace(/\s+/g, ' ');
    };
    const table = await compared();
    await expect.poll(() => phone.page.getByRole('columnheader').count()).toBe(2);
    expect(table).toMatch(
      /MD Paediatrics.*MS Surgery.*2 ranks short.*1 rank short.*1,000.*None in the data.*5,001.*5,002/
    );
    expect(await accessViolations(phone.page)).toEqual([]);

    await phone.button('Back').click();
    for (const college of [1, 2, 3]) await tick(phone, college).click();
    await phone.see('Compare up to 4 rows');
    expect(await tick(phone, 3).isChecked()).toBe(false);
    await phone.button('Compare').click();
    const ofFour = await compared();
    const address = phone.page.url();
    await phone.button('Back').click();
    await phone.button('Edit search').click();
    await estimate(phone, '5002');
    await phone.see('4 ticked');
    expect(await tick(phone, 0).isChecked()).toBe(true);
    await phone.button('Back').click();
    await estimate(phone, '5003');
    await tick(phone, 0).waitFor();
    expect(await ticked.count()).toBe(0);

    await phone.page.goto(address);
    expect(await compared()).toBe(ofFour);

    await phone.page.setViewportSize({ width: 320, height: 480 });
    const figure = phone.page.getByRole('cell').last();
    const lastName = phone.page.getByTestId('pinned-names').getByText('Invented College C2');
    // The table takes its new size a moment after the window.
    await expect
      .poll(async () => {
        await figure.scrollIntoViewIfNeeded();
        const [name, cell] = [await lastName.boundingBox(), await figure.boundingBox()];
        return {
          indent: Math.round(name.x - cell.x),
          isInView: name.y > 0,
          isAbove: name.y < cell.y,
        };
      })
      .toEqual({ indent: 8, isInView: true, isAbove: true });
  });

  it('shows only Near or only Within, also after a reload', async () => {
    const phone = await signedIn('rank-scope/results?rank=5003&year=2023');
    const rows = phone.page.getByTestId('match');
    await phone.page.getByRole('radio', { name: 'Near' }).click();
    await expect.poll(() => rows.count()).toBe(2);
    await phone.page.getByRole('radio', { name: 'Within', exact: true }).click();
    await expect.poll(() => phone.page.url()).toContain('show=within');
    await phone.page.reload();
    await phone.see('200 matches · 198 within · 2 near');
    await phone.see('5,003 closing rank');
    expect(await rows.filter({ hasText: 'Near' }).count()).toBe(0);
  });

  it('opens a college with the rank and category of the search, and leaves the student’s own alone', async () => {
    const phone = await signedIn('rank-scope/results?rank=9500&category=SC');
    await phone.see('9,000 closing rank');
    await phone.button(/^Invented College C0/).click();
    await expect.poll(() => phone.page.url()).toContain('/app/colleges/C0?course=MD-PAEDIATRICS');
    await phone.see('500 ranks short');
    await phone.open('rank-scope');
    expect(await phone.field('Rank').inputValue()).toBe('');
    expect(await phone.page.getByRole('radio', { name: 'General' }).isChecked()).toBe(true);
  });

  it('reaches an estimate from a cold start offline, and after a spoilt or cut-off refresh', async () => {
    const phone = await signedIn('rank-scope');
    await phone.field('Rank').waitFor();
    async function restart() {
      await phone.open('rank-scope');
      await phone.see('Data may be out of date');
    }
    async function expectOldData() {
      await estimate(phone, '1000');
      await phone.see('1 match · 1 within · 0 near');
      await phone.see('Data may be out of date');
    }
    await phone.goOffline();
    await restart();
    await expectOldData();
    await phone.goOnline();

    const { directory, cutoffs } = contentWithRanks([{ closingRank: 5 }], 'next');
    await phone.page.route('**/directory', (route) => route.fulfill({ json: directory }));
    const whole = JSON.stringify(cutoffs[0]);
    for (const body of [whole.slice(0, -20), whole.replace('"Open",5', '"Open",0')]) {
      const spoil = (route) => route.fulfill({ body, contentType: 'application/json' });
      await phone.page.route('**/cutoffs?*', spoil);
      await restart();
      // An estimate checks for new data too. That check must be over, or Retry would only join it.
      const held = new Promise((hold) => phone.page.route('**/cutoffs?*', hold, { times: 1 }));
      await expectOldData();
      const check = await held;
      await spoil(check);
      await (await check.request().response()).finished();
    }
    await phone.page.route('**/cutoffs?*', (route) => route.fulfill({ json: cutoffs[0] }));
    await phone.button('Retry').click();
    await phone.see('0 matches · 0 within · 0 near');
  });

  it('refuses an address that it cannot read, and leads to the form', async () => {
    const phone = await signedIn('rank-scope/results?rank=900&year=2019');
    await phone.see('There is no data for the year “2019”');
    await phone.button('Edit search').click();
    await expect.poll(() => phone.field('Rank').inputValue()).toBe('900');
    await phone.open('rank-scope/compare?rank=900&seats=C0~MD-PAEDIATRICS~All India,X~Y~DNB');
    await phone.see('One of these seats is not in the data');
  });
});
