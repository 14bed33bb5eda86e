import escape from 'lodash/escape';
import { randomInt } from 'node:crypto';

export type ChooserAccount = { email: string; name: string; description: string };

const STYLES = `
  :root { color-scheme: light dark; font: 15px/1.4 system-ui, sans-serif }
  body { margin: 0; background: light-dark(#F7F6FD, #100C24); color: light-dark(#1B1538, #F4F2FF) }
  main { max-width: 420px; margin: auto; padding: 32px 20px; display: grid; gap: 10px }
  h1, h2, p { margin: 0 } h2 { margin-top: 16px; font-size: 18px }
  p, small { color: light-dark(#5C5780, #B5B0D8) }
  a, input { display: grid; padding: 12px 16px; border-radius: 16px; color: inherit; font: inherit;
    text-decoration: none; background: light-dark(#FFF, #1E1846); border: 1px solid light-dark(#E1DDF3, #373069) }
  a:hover { border-color: #6A48FA }
  form, label { display: grid; gap: 8px }
  button { padding: 14px; border: 0; border-radius: 99px; background: #5134E0; color: #FFF; font: inherit; font-weight: 700 }`;

/** Renders links and a form that repeat the authorization request with an account added. */
export function renderAccountChooser(
  accounts: ChooserAccount[],
  query: Record<string, string>,
): string {
  const links = accounts.map(({ email, name, description }) => {
    const href = `?${new URLSearchParams({ ...query, email, name })}`;
    return `<a href="${escape(href)}"><strong>${escape(name)}</strong><small>${escape(description)}</small></a>`;
  });
  const hiddenInputs = Object.entries(query).map(
    ([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(value)}">`,
  );

  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>Choose a test account</title>
    <style>${STYLES}</style>
    <main>
      <h1>Choose a test account</h1>
      <p>This page replaces Google during development. Everyone here is made up.</p>
      ${links.join('')}
      <h2>A brand-new account</h2>
      <form>
        ${hiddenInputs.join('')}
        <label>Name <input name="name" value="Alex Rivera" required></label>
        <label>E-mail
          <input name="email" type="email" value="alex${randomInt(1000, 10_000)}@school.example" required>
        </label>
        <button>Sign in</button>
      </form>
    </main>
    </html>`;
}
