import { readFileSync } from 'node:fs';
import type { FakeService, FakeStream } from './FakeService';

const STYLESHEET = readFileSync(
  `${import.meta.dirname}/consentPage.css`,
  'utf8',
);

function renderScopeOption({ name, description, scope }: FakeStream): string {
  return `<label>
    <span>${name}<small>${description}</small></span>
    <input type="checkbox" name="scope" value="${scope}" aria-label="${name}" checked>
  </label>`;
}

/** Interpolates only the service's own constants, and nothing from the request. */
export function renderConsentPage(
  { name, brand, streams }: FakeService,
  requestedScopes: string[],
): string {
  const scopeOptions = streams
    .filter(({ scope }) => requestedScopes.includes(scope))
    .map(renderScopeOption);
  return `<!doctype html>
<html lang="en" style="--brand-light: ${brand.lightColor}; --brand-dark: ${brand.darkColor}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${name}</title>
  <style>${STYLESHEET}</style>
  <header>
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${brand.logoPath}"/></svg>
    <h1>Share your ${name} data with Rangeline?</h1>
    <p>Rangeline can only read what you select.</p>
  </header>
  <form method="post" onsubmit="this.isFramed.value = window.parent !== window">
    <input type="hidden" name="isFramed" value="false">
    <fieldset>
      <label>
        Account
        <select name="accountId">
          <option>alex@example.com</option>
          <option>sam@example.com</option>
        </select>
      </label>
    </fieldset>
    <fieldset aria-label="Data to share">${scopeOptions.join('')}</fieldset>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
  <footer><small>${name} is a test service with made-up data.</small></footer>
</html>`;
}

/** A parent page cannot read the URL of a cross-origin iframe, so the iframe reports it. */
export function renderFrameRedirect({ href }: URL): string {
  const message = JSON.stringify({ type: 'navigate', url: href }).replaceAll(
    '<',
    '\\u003c',
  );
  return `<!doctype html>
<meta name="color-scheme" content="light dark">
<script>parent.postMessage(${message}, '*');</script>`;
}
