import type { ApiClient } from "@/services/api/api-client";
import type { LocalDatabase } from "@/services/database/local-database";
import type { Devices } from "@/services/device/devices";

export interface SyncContext extends Pick<Devices, "photoFiles" | "crashReporter"> {
  accountKey: string;
  database: LocalDatabase;
  api: ApiClient;
  getNowMs(): number;
}
