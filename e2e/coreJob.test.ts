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
    for (const path of [join(realDataDir, 'mcc'), roster]) {
      const [program, ...args] = [...staff, 'import', path];
      await promisify(execFile)(program, args, {
        cwd: projectRoot,
        env: { ...process.env, ...env },
      });
    }
    const server = await startServerProcess({
      env,
      command: installed ? [installed] : [process.execPath, bundle],
    });
    const browser = await launchChromium();
    cleanups.push(() => browser.close(), server.stop, remove);
    phone = await createPhone(browser, server.url);
    await phone.signIn(student, 'rank-scope');
  }, 240_000);

  afterAll(async () => {
    for (const cleanup of cleanups) await cleanup();
    expect(phone.crashes).toEqual([]);
  });

  it('estimates for a rank typed into the form', async () => {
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
        expect(shown).toMatch(new RegExp(`${row.quota}.* · ${row.category} · Round ${row.round}`));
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
        if (question.order > 1) await phone.button('Next').click();
        const { text } = question.options.find(({ key }) => key === sheet.get(question.id));
        await phone.page.getByRole('radio', { name: text, exact: true }).click();
      }
      await phone.see('71/71 answered');
      await phone.button('Submit part').first().click();
      await phone.page
        .getByRole('dialog')
        .getByRole('button', { name: /^Submit/ })
        .click();
    }
    await phone.button('View result').click();
    await phone.see('Your aim is to teach and do research. Start by exploring General Surgery.');
    await phone.see('Talk to residents in these departments');
    const rankings = phone.page.getByRole('listitem', { name: /^Rank / });
    expect(await rankings.count()).toBe(30);
    expect(await rankings.first().getAttribute('aria-label')).toBe(
      'Rank 1, General Surgery, score 98'
    );
  });
});
