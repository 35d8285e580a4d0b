import { lightFormat } from "date-fns/lightFormat";
import type { Tone } from "@/components/ui";
import type { Favor, FavorType } from "@/domain/api/favors";
import { type FavorStatus, PROOF_TIMEOUT_HOURS } from "@/domain/favor";
import { formatLocalDate } from "@/domain/trip";

export const TYPE_LABELS: Record<FavorType, string> = {
  candle: "Light a candle",
  photo: "Take a photo",
  both: "Light a candle and take a photo",
};

export const STATUS_TAGS: Record<FavorStatus, { label: string; tone: Tone }> = {
  open: { label: "Waiting for a helper", tone: "neutral" },
  accepted: { label: "Accepted", tone: "warning" },
  proof_submitted: { label: "Proof sent", tone: "warning" },
  completed: { label: "Completed", tone: "success" },
  disputed: { label: "Proof reported", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  expired: { label: "Expired", tone: "neutral" },
};

/** Returns "1 November 2026 at 14:30" in the device's time zone. */
export function formatDateTime(timestamp: string): string {
  return `${formatLocalDate(timestamp)} at ${lightFormat(timestamp, "HH:mm")}`;
}

export function getFavorTitle({ grave }: Favor): string {
  return grave?.title ?? "Deleted grave";
}

/** Says what has happened and what comes next, from the user's side. */
export function describeStatus({ status, role, otherPartyName, dueAt, deadline, grave }: Favor): string {
  const isRequester = role === "requester";
  const otherParty = otherPartyName ?? (isRequester ? "Your helper" : "The person who asked");
  const dueTime = formatDateTime(dueAt ?? deadline);
  switch (status) {
    case "open":
      return isRequester
        ? "People who open Candlewalk near the cemetery can accept it."
        : `If you accept, you have up to ${PROOF_TIMEOUT_HOURS} hours to send a photo from the cemetery.`;
    case "accepted":
      return isRequester
        ? `${otherParty} has until ${dueTime} to send proof.`
        : `Send proof from the cemetery by ${dueTime}.`;
    case "proof_submitted":
      return isRequester
        ? `Confirm or report it. Otherwise the favor completes on ${dueTime}.`
        : `Thank you. ${otherParty} has until ${dueTime} to look at it.`;
    case "completed":
      return isRequester ? `${otherParty} visited the grave for you.` : "Thank you for visiting this grave.";
    case "disputed":
      return `${isRequester ? "You" : otherParty} reported that the proof does not show the favor done.`;
    case "cancelled":
      return grave ? "This request was withdrawn." : "The grave's record was deleted, so there is no need to go.";
    case "expired":
      return "No proof was sent before the deadline.";
  }
}
