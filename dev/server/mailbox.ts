import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { escape, noop } from "es-toolkit";
import { Router } from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

interface Message {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  messages: Message[];
  /** Serves the messages as a page at /dev/mailbox, and as JSON at /dev/mailbox.json. */
  router: Router;
  close(): Promise<void>;
}

function renderPage(messages: readonly Message[]): string {
  const articles = messages.map(
    ({ to, subject, text }) => `<hr><h2>${escape(subject)}</h2><p>To ${escape(to)}</p><pre>${escape(text)}</pre>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="5">
<title>Candlewalk mailbox</title>
<body style="font-family: system-ui; max-width: 44rem; margin: 2rem auto">
<h1>Mailbox</h1>
${articles.join("\n") || "<p>No mail yet. Everything that the development server sends arrives here.</p>"}`;
}

/** Starts a local SMTP server that keeps what it receives. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: Message[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, finish) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        messages.unshift(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        finish();
      }, finish);
    },
  });
  // A client that disconnects mid-message is the client's failure.
  smtpServer.on("error", noop);
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    router: Router()
      .get("/dev/mailbox", (_request, response) => response.send(renderPage(messages)))
      .get("/dev/mailbox.json", (_request, response) => response.json(messages)),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
