import { getDeadlineDates } from "@/domain/favor";
import type { OpenAccount } from "@/services/accounts/account-manager";
import { createId } from "@/services/create-id";
import { getUtcOffsetMinutes, requestFavor } from "@/services/favors/favor-requests";
import { loadSampleFamily } from "./load-samples";

/** Loads the sample family first when `account` has no grave. Resolves to the favor's id. */
export async function requestSampleFavor(account: OpenAccount): Promise<string> {
  const { records } = account.database;
  await account.sync.syncNow();
  if (records.getState().graves.size === 0) {
    await loadSampleFamily(account);
  }
  const values = {
    graveId: records.getState().graves.list()[0].id,
    type: "candle",
    message: "I live abroad and cannot come this year. Thank you for stopping by.",
    deadlineDate: getDeadlineDates(Date.now(), getUtcOffsetMinutes()).defaultDate,
  } as const;
  return (await requestFavor(account, values, createId())).id;
}
