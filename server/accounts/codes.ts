import { randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { addMinutes } from "date-fns/addMinutes";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, type CodeRequest } from "@/domain/api/accounts";
import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";

const MAX_ATTEMPT_COUNT = 5;

const PURPOSE_TEXTS = { link: "save your Candlewalk account", reset: "reset your Candlewalk password" };

/** Never reads the users table, so neither the answer nor its timing reveals whether the address has an account. */
export async function sendCode({ storage, mailer, clock }: ServerContext, request: CodeRequest): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  try {
    await mailer.sendMail({
      to: request.email,
      subject: `Your code to ${PURPOSE_TEXTS[request.purpose]}`,
      text: [
        `Enter this code in the app to ${PURPOSE_TEXTS[request.purpose]}:`,
        code,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
        "If you did not ask for it, you can ignore this email.",
      ].join("\n\n"),
    });
  } catch (cause) {
    throw new HttpError(503, "mail_failed", "The email could not be sent. Check the address, or try again shortly.", {
      cause,
    });
  }
  // Saved last, so that a failed send leaves the previous code valid and grants no new attempts.
  await storage.codes.save(request, await hash(code), addMinutes(clock.getNow(), CODE_LIFETIME_MINUTES));
}

/** The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit. */
export async function consumeCode({ storage, clock }: ServerContext, key: CodeRequest, code: string): Promise<void> {
  const stored = await storage.codes.countAttempt(key, clock.getNow());
  const expiredError = new HttpError(422, "invalid_code", "This code no longer works. Ask for a new one.");
  if (!stored || stored.attemptCount > MAX_ATTEMPT_COUNT) {
    throw expiredError;
  }
  if (!(await verify(stored.codeHash, code))) {
    throw new HttpError(422, "invalid_code", "This code does not match. Check the newest email.");
  }
  if (!(await storage.codes.delete(key, stored.codeHash))) {
    throw expiredError;
  }
}
