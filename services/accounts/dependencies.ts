import type { ApiDependencies } from "@/services/api/api-client";
import type { Devices } from "@/services/device/devices";

export interface AccountDependencies
  extends ApiDependencies, Pick<Devices, "storage" | "secureStorage" | "crashReporter"> {
  /** Returns a cryptographically random UUID. */
  createId(): string;
  getNowMs(): number;
}
