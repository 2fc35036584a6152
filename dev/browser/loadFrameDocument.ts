import type { FetchFunction } from '../../src/platform/Dependencies';
import { createTimeSlicer } from '../../src/services/extraction/createTimeSlicer';
import { decodePage } from '../../src/services/extraction/decodePage';
import { parseContentType } from '../../src/services/extraction/parseContentType';

const ACTIVE_CONTENT_SELECTOR = 'script, iframe, object, embed, base, meta[http-equiv], link:not([rel~="stylesheet"])';

/** Runs inside the frame and hands each link click to FramePageView. */
const LINK_SCRIPT = `addEventListener('click', (event) => {
  const link = event.target.closest('a[href]');
  if (!link) return;
  event.preventDefault();
  if (link.getAttribute('href').startsWith('#')) document.getElementById(link.hash.slice(1))?.scrollIntoView();
  else parent.postMessage({ linkUrl: link.href }, '*');
});`;

function parsePlainText(text: string): Document {
  const page = new DOMParser().parseFromString('<body style="white-space: pre-wrap">', 'text/html');
  page.body.textContent = text;
  return page;
}

/** The frame's sandbox is the security boundary. Scripts are removed because they fail without their own origin. */
function parseStaticHtml(html: string): Document {
  const page = new DOMParser().parseFromString(html, 'text/html');
  page.querySelectorAll(ACTIVE_CONTENT_SELECTOR).forEach((element) => element.remove());
  for (const element of page.querySelectorAll('*')) {
    const handlerNames = element.getAttributeNames().filter((name) => name.startsWith('on'));
    handlerNames.forEach((name) => element.removeAttribute(name));
  }
  return page;
}

/** Returns the page as an iframe's srcdoc. As in a web view, an HTTP error status shows the site's error page. */
export async function loadFrameDocument(
  fetch: FetchFunction,
  url: string,
  signal: AbortSignal,
): Promise<{ html: string; finalUrl: string }> {
  const response = await fetch(url, { headers: { 'User-Agent': navigator.userAgent }, signal });
  const contentType = response.headers.get('Content-Type');
  const { format, charset } = parseContentType(contentType);
  if (format === 'other') throw new TypeError(`A sandboxed frame cannot show Content-Type ${contentType}`);

  const bytes = new Uint8Array(await response.arrayBuffer());
  const text = await decodePage(bytes, charset, createTimeSlicer());
  const page = format === 'html' ? parseStaticHtml(text) : parsePlainText(text);
  page.head.prepend(
    Object.assign(page.createElement('base'), { href: response.url }),
    Object.assign(page.createElement('script'), { textContent: LINK_SCRIPT }),
  );
  return { html: `<!doctype html>${page.documentElement.outerHTML}`, finalUrl: response.url };
}
