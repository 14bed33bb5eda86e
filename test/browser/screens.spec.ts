import AxeBuilder from '@axe-core/playwright';

import { createLogin } from '../../dev/sampleSchool/people';
import { startSampleServer } from '../../dev/sampleSchool/startSampleServer';
import { signIn } from '../support/builders';
import { listInbox } from '../support/queries';
import { SCREENS } from '../support/screens';
import { expect, test } from './fixtures';
import { createVisitor, getText } from './steps';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const SAMPLE_VIEWERS = {
  student: 'Maya Okafor',
  teacher: 'Daniel Osei',
  moderator: 'Imani Clarke',
  admin: 'Grace Whitfield',
  founder: 'Victor Almeida',
};
const AWKWARD_NAMES = {
  'Amara Diallo': 'Maximiliana-Wilhelmina-Alexandria Featherstonehaugh-Cholmondeley',
  'Priya Nair': 'ليلى عبد الرحمن',
};

let server;
let viewers;
let pathIds;

// One worker seeds the sample school once for the whole file.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  server = await startSampleServer();
  viewers = {
    visitor: createVisitor(server),
    unverified: await signIn(server, { birthYear: null }),
    newcomer: await signIn(server),
  };
  for (const [viewer, name] of Object.entries(SAMPLE_VIEWERS))
    viewers[viewer] = await signIn(server, createLogin(name));
  for (const [sampleName, name] of Object.entries(AWKWARD_NAMES))
    await signIn(server, { ...createLogin(sampleName), name });

  const classmate = await signIn(server, createLogin('Theo Brandt'));
  await viewers.student.call('POST /blocks', { body: { userId: classmate.id } });
  pathIds = { '/note/:id': (await listInbox(viewers.student))[0].id, '/student/:id': classmate.id };
});
test.afterAll(() => server.close());

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Returns the text of every visible element that sticks out of the window sideways. */
function findOverflowingText(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir], input, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return element.checkVisibility() && (left < -1 || right > window.innerWidth + 1);
      })
      .map((element) => element.textContent),
  );
}

async function checkCurrentState(page, description) {
  for (const [colorScheme, width] of [
    ['dark', 1366],
    ['light', 320],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect.soft(await findViolations(page), `${description}, ${colorScheme}`).toEqual([]);
    expect.soft(await findOverflowingText(page), `${description}, ${width} px`).toEqual([]);
  }
}

async function pressControl(page, name) {
  const dialog = page.getByRole('dialog');
  const scope = (await dialog.count()) > 0 ? dialog : page;
  const [button, tab, radio] = ['button', 'tab', 'radio'].map((role) =>
    scope.getByRole(role, { name }),
  );
  await button.or(tab).or(radio).first().click();
}

for (const { viewer, path, title, text, states = [] } of SCREENS) {
  test(`${path}, as ${viewer}, has its title, fits the window and passes axe`, async ({
    openApp,
  }) => {
    const url = path.replace(':id', pathIds[path]);
    const page = await openApp(viewers[viewer], url, { reducedMotion: 'reduce' });
    await expect(getText(page, text).first()).toBeVisible();
    await expect(page).toHaveTitle(`${title} · Upnod`);
    await checkCurrentState(page, path);

    for (const [index, controlNames] of states.entries()) {
      if (index > 0) await page.goto(url);
      for (const name of controlNames) {
        await pressControl(page, name);
        await checkCurrentState(page, `${path} after ${name}`);
      }
    }
  });
}
