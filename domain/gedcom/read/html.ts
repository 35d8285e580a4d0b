import { decodeHTMLStrict } from "entities/decode";

/** MyHeritage and Ancestry write rich-text notes as HTML without declaring it. */
export function isHtml(text: string): boolean {
  return /<\/p>|<\/div>|<br ?\/?>/i.test(text);
}

export function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<br ?\/?>|<\/(?:p|div|li|tr|h\d)>/gi, "\n")
    .replace(/<a\s[^<>]{0,500}?href="([^"<>]*)"[^<>]*>([^<>]*)/gi, (_link, url, label) =>
      label === url ? url : `${label} (${url})`,
    )
    .replace(/<\/?[a-z][a-z\d]*(?:[\s/][^<>]*)?>/gi, "")
    .replace(/\n{3,}/g, "\n\n");
  return decodeHTMLStrict(text);
}
