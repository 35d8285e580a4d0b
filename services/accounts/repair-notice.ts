export const REPAIR_NOTICE = {
  title: "Some records on this phone were damaged",
  message:
    "Candlewalk kept everything it could read, and restores the rest from your account when you are online. A change that had not synced yet may be missing, so check your most recent entries.",
};
