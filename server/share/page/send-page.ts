import { createHash } from "node:crypto";
import type { Response } from "express";
import { createElement, type ReactElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { GravePage, type GravePageProps } from "./grave-page";
import { MAPBOX_ORIGIN } from "./location-card";
import { NoticePage, type NoticePageProps } from "./notice-page";
import { STYLESHEET } from "./page-layout";

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `img-src 'self' data: ${MAPBOX_ORIGIN}`,
  `style-src 'sha256-${createHash("sha256").update(STYLESHEET).digest("base64")}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

function sendPage(response: Response, page: ReactElement): void {
  response.set("Content-Security-Policy", CONTENT_SECURITY_POLICY);
  response.type("html").send(`<!doctype html>${renderToStaticMarkup(page)}`);
}

export function sendGravePage(response: Response, props: GravePageProps): void {
  sendPage(response, createElement(GravePage, props));
}

export function sendNoticePage(response: Response, props: NoticePageProps): void {
  sendPage(response, createElement(NoticePage, props));
}
