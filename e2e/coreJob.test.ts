import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { builtInQuestionSet, publicParts } from '../server/src/assessment/content';
import { answerSheet, surgeon } from '../server/test/assessment/scoring/answerSheet';
import { createLocation } from '../server/test/support/location';
import { needs, realDataDir } from '../server/test/support/needs';
import { startServerProcess } from '../server/test/support/serverProcess';
import { build, projectRoot } from './support/build';
import { type Phone, chromiumPath, createPhone, launchChromium } from './support/phone';

/** `EXECUTABLE` points this suite at an installed package in place of the checkout. */
const installed = process.env.EXECUTABLE;
const bundle = join(projectRoot, 'dist/medical-college-guide.js');
const staff = installed ? [installed] : ['npm', 'run', '-s', 'staff', '--'];

const grouped = (value) => value.toLocaleString('en-IN');
const readReal = (path) => readFileSync(join(realDataDir, path), 'utf8');
const byKey = (file, key) =>
  Object.fromEntries(
    parse(readReal(`mcc/${file}`), { columns: true }).map((row) => [row[key], row])
  );

const canRun = needs('Chromium', chromiumPath) && needs('the real closing ranks', realDataDir);

describe.runIf(canRun)('the core job on real data', { timeout: 240_000 }, () => {
  let phone: Phone;
  let runStaff: (...args: string[]) => Promise<unknown>;
  let newPhone: () => Promise<Phone>;
  const cleanups = [];

  beforeAll(async () => {
    build('server');
    const { dataDir, env, remove } = await createLocation('sqlite');
    const student = { email: 'invented@example.com', password: crypto.randomUUID() };
    const roster = join(dataDir, 'students.csv');
    writeFileSync(
      roster,
      'email,name,enrollmentId,entitlements,active,password\n' +
        `${student.email},Invented Student,001234,colleges rankScope assessment,true,${student.password}\n`
    );
    runStaff = (...args) =>
      promisify(execFile)(staff[0], [...staff.slice(1), ...args], {
        cwd: projectRoot,
        env: { ...process.env, ...env },
      });
    const official = ['institutes.csv', '2024-stray.pdf'].map((name) =>
      join(realDataDir, 'official', name)
    );
    await runStaff('import', ...official, roster);
    const server = await startServerProcess({
      env,
      command: installed ? [installed] : [process.execPath, bundle],
    });
    const browser = await launchChromium();
    cleanups.push(() => browser.close(), server.stop, remove);
    newPhone = async () => {
      const made = await createPhone(browser, server.url);
      await made.signIn(student, 'rank-scope');
      return made;
    };
    phone = await newPhone();
  }, 240_000);

  afterAll(async () => {
    for (const cleanup of cleanups) await cleanup();
    expect(phone.crashes).toEqual([]);
  });

  it("estimates from MCC's own files, and opens a college's page", async () => {
    const rank = 30_000;
    const listed = parse(readReal('mcc/cutoffs-2024.csv'), { columns: true })
      .filter(({ round, category }) => round === '4' && category === 'Open')
      .filter(({ quota }) => ['All India', 'DNB', 'Deemed'].includes(quota))
      .filter(({ closingRank }) => rank * 10 <= closingRank * 11)
      .sort((a, b) => a.closingRank - b.closingRank);
    const within = listed.filter(({ closingRank }) => rank <= closingRank).length;
    await phone.open(`rank-scope/results?rank=${rank}&stray=true`);
    await phone.see(
      `${grouped(listed.length)} matches · ${grouped(within)} within · ${listed.length - within} near`
    );
    const first = await phone.page.getByTestId('match').first().innerText();
    expect(first).toContain(`${grouped(Number(listed[0].closingRank))} closing rank`);

    await phone.open('colleges/700305');
    await phone.see('Grant Medical College');
    await phone.see('Mumbai, Maharashtra');
    await phone.see(/Dermatology/);
    expect(phone.crashes).toEqual([]);
  });

  it('estimates for a rank typed into the form, once two years are loaded in their place', async () => {
    await runStaff('undo', '--yes');
    await runStaff('import', join(realDataDir, 'mcc'));
    await phone.close();
    phone = await newPhone();
    await phone.field('Rank').fill('12,000');
    await phone.button('Estimate').click();
    await phone.see('4,776 matches · 4,556 within · 220 near');
    expect(await phone.page.getByText(/sample data/i).count()).toBe(0);
  });

  it('gives exactly the known counts and first rows', async () => {
    const [colleges, courses] = [byKey('colleges.csv', 'id'), byKey('courses.csv', 'code')];
    for (const { search, matches, within, near, firstRows } of JSON.parse(
      readReal('estimates.json')
    ).cases) {
      await phone.open(`rank-scope/results?${new URLSearchParams(search)}`);
      const name = `${grouped(matches)} ${matches === 1 ? 'match' : 'matches'} · ${grouped(within)} within · ${grouped(near)} near`;
      await phone.page.getByRole('heading', { name, exact: true }).waitFor();
      if (matches === 0) await phone.see('No colleges in previous data for this rank and filters');
      for (const [index, row] of firstRows.entries()) {
        const shown = await phone.page.getByTestId('match').nth(index).innerText();
        const course = courses[row.courseCode];
        expect(shown).toContain(colleges[row.collegeId].name);
        expect(shown).toContain(`${course.degree} ${course.name}`);
        expect(shown).toMatch(new RegExp(`${row.quota}[^]*${row.category} · Round ${row.round}`));
        expect(shown).toContain(`${grouped(row.closingRank)} closing rank, ${row.year}`);
        expect(shown).toContain(row.mark);
      }
    }
  });

  it('takes both timed parts, and shows the aim, the rankings and the suggestions', async () => {
    const sheet = answerSheet(surgeon);
    await phone.open('assessment');
    for (const { questions } of publicParts(builtInQuestionSet)) {
      await phone.button('Start').click();
      await phone.page.getByRole('timer').filter({ visible: true }).first().waitFor();
      for (const question of questions) {
        if (question.order > 1) await phone.button('Next').dispatchEvent('click');
        const { text } = question.options.find(({ key }) => key === sheet.get(question.id));
        await phone.page.getByRole('radio', { name: text, exact: true }).dispatchEvent('click');
      }
      await phone.see('71/71 answered');
      // These picks come far faster than a student's, and the submit waits behind them.
      await phone.page.getByText('Saved', { exact: true }).waitFor({ timeout: 120_000 });
      await phone.button('Submit part').first().click();
      await phone.page
        .getByRole('dialog')
        .getByRole('button', { name: /^Submit/ })
        .click();
    }
    await phone.see('Your aim is to teach and do research. Start by exploring General Surgery.');
    await phone.see('Talk to residents in these departments');
    const rankings = phone.page.getByRole('listitem', { name: /^Rank / });
    expect(await rankings.count()).toBe(30);
    expect(await rankings.first().getAttribute('aria-label')).toBe(
      'Rank 1, General Surgery, score 98'
    );
  });
});
