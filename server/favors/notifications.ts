import { randomUUID } from "node:crypto";
import type { PushMessage } from "@/domain/api/push";
import { type FavorEvent, PROOF_TIMEOUT_HOURS } from "@/domain/favor";
import type { InboxRepository } from "../push/repository";
import type { StoredFavor } from "./repository";

type MessageText = Pick<PushMessage, "title" | "body">;

/** The texts hold no names: they appear on lock screens, and they outlive the other party's account. */
const MESSAGE_TEXTS: Record<FavorEvent, { requester?: MessageText; helper?: MessageText }> = {
  accept: {
    requester: { title: "Your favor was accepted", body: "Someone will visit the grave and send you a photo." },
  },
  release: {
    requester: { title: "Your favor is open again", body: "The helper could not go, so someone else can accept it." },
  },
  submit: {
    requester: { title: "Proof of your favor has arrived", body: "Look at the photos, then confirm or report them." },
  },
  confirm: {
    helper: { title: "Your proof was confirmed", body: "Thank you for visiting the grave." },
  },
  report: {
    helper: { title: "Your proof was reported", body: "The person who asked says it does not show the favor done." },
  },
  cancel: {},
  deadlinePassed: {
    requester: { title: "Your favor has expired", body: "No proof arrived before the deadline. You can ask again." },
    helper: { title: "A favor you accepted has expired", body: "Its deadline has passed, so there is no need to go." },
  },
  proofTimedOut: {
    requester: { title: "Your favor is open again", body: "No proof arrived in time, so someone else can accept it." },
    helper: { title: "A favor you accepted is open again", body: `No proof was sent in ${PROOF_TIMEOUT_HOURS} hours.` },
  },
  reviewTimedOut: {
    requester: { title: "Your favor is complete", body: "The proof was confirmed automatically." },
    helper: { title: "A favor you did is complete", body: "Thank you for visiting the grave." },
  },
  graveDeleted: {
    helper: { title: "A favor you accepted was cancelled", body: "It was withdrawn, so there is no need to go." },
  },
};

/** `favor` is the state before `event`, which still names a helper whom the event removes. */
export async function notifyParties(
  inbox: InboxRepository,
  favor: StoredFavor,
  event: FavorEvent,
  now: string,
): Promise<void> {
  const recipients = [
    { userId: favor.requesterId, text: MESSAGE_TEXTS[event].requester },
    { userId: favor.helperId, text: MESSAGE_TEXTS[event].helper },
  ];
  for (const { userId, text } of recipients) {
    if (userId && text) {
      await inbox.insert(userId, { id: randomUUID(), favorId: favor.id, createdAt: now, ...text });
    }
  }
}
