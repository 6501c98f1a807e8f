import { object, string } from 'yup';
import type { DevicePage } from './device-page.ts';

/**
 * Evaluates in a web page to the JSON of its address and its current HTML. It copies only the
 * attributes that extraction reads, and leaves out fields, editable regions and all scripts but
 * JSON-LD, so no typed value or session token leaves the device. It is a string because Hermes
 * keeps no function source.
 */
export const CAPTURE_PAGE_EXPRESSION = String.raw`(() => {
  const OMITTED_SELECTOR = [
    'input, textarea, select, output, [contenteditable]:not([contenteditable=false])',
    'script, style, link:not([itemprop]), noscript, template, svg, iframe',
    'meta:not([itemprop]):not([property^="og:"]):not([name^="og:"])',
  ].join();
  const ATTRIBUTE_NAMES = 'class id itemprop itemscope itemtype property name content datetime';

  const escapeText = (text) => text.replace(/[&<"]/g, (sign) => '&#' + sign.charCodeAt(0) + ';');

  function serializeAttributes(element) {
    const urlNames = element.matches('[itemprop~=image]') ? ['src', 'href'] : [];
    return [...ATTRIBUTE_NAMES.split(' '), ...urlNames]
      .filter((name) => element.hasAttribute(name))
      .map((name) => ' ' + name + '="' + escapeText(element.getAttribute(name)) + '"')
      .join('');
  }

  function serializeText({ data, parentElement }) {
    const showsLineFeeds =
      data.includes('\n') && /^(pre|break)/.test(getComputedStyle(parentElement).whiteSpace);
    return showsLineFeeds ? escapeText(data).replace(/\n/g, '<br>') : escapeText(data);
  }

  function serializeNode(node) {
    if (node.nodeType === Node.TEXT_NODE) return serializeText(node);
    if (node.nodeType !== Node.ELEMENT_NODE) return '';
    if (node.matches('script[type="application/ld+json"]'))
      return '<script type="application/ld+json">' + node.textContent + '</script>';
    if (node.matches(OMITTED_SELECTOR)) return '';
    const startTag = '<' + node.localName + serializeAttributes(node) + '>';
    if (node.matches('br, hr, img, link, meta')) return startTag;
    const content = [...node.childNodes].map(serializeNode).join('');
    return startTag + content + '</' + node.localName + '>';
  }

  return JSON.stringify({ url: location.href, html: serializeNode(document.documentElement) });
})()`;

const captureSchema = object({ url: string().required(), html: string().required() });

/** @throws Error if `json` is not a value of `CAPTURE_PAGE_EXPRESSION`. */
export function parseCapturedPage(json: string): DevicePage {
  const { url, html } = captureSchema.validateSync(JSON.parse(json));
  return { url, contentType: 'text/html; charset=utf-8', content: new TextEncoder().encode(html) };
}
