import { readFileSync } from "node:fs";
import path from "node:path";
import type { ReactElement, ReactNode } from "react";

// Browsers convert CRLF to LF before they compare an inline style with its hash.
export const STYLESHEET = readFileSync(path.join(__dirname, "page.css"), "utf8").replaceAll("\r\n", "\n");
export const CANDLE_IMAGE_URL = `data:image/svg+xml;base64,${readFileSync(path.join(__dirname, "candle.svg"), "base64")}`;

interface PageLayoutProps {
  title: string;
  head?: ReactNode;
  children: ReactNode;
}

export function PageLayout({ title, head, children }: PageLayoutProps): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex, nofollow" />
        {/* Safari would turn a pair of years into a phone link. */}
        <meta name="format-detection" content="telephone=no" />
        <title>{`${title} · Candlewalk`}</title>
        <link rel="icon" href={CANDLE_IMAGE_URL} />
        {head}
        <style>{STYLESHEET}</style>
      </head>
      <body>{children}</body>
    </html>
  );
}
