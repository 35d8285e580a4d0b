import { useQuery } from "@tanstack/react-query";

interface PermissionProvider<Permission> {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

/** Android shows its prompt on every request while access to photos is limited, so a grant is not requested again. */
async function ensurePermission<Permission>(
  provider: PermissionProvider<Permission>,
  deniedValue: Permission,
): Promise<Permission> {
  const permission = await provider.getPermission();
  return permission === deniedValue ? provider.requestPermission() : permission;
}

/**
 * Requests a missing permission on mount and rereads it when the app returns from Settings. It does not request again
 * then, because Android's prompt itself sends the app to the background.
 */
export function usePermission<Permission>(
  name: string,
  provider: PermissionProvider<Permission>,
  deniedValue: NoInfer<Permission>,
): Permission | undefined {
  const { data } = useQuery({
    queryKey: ["permission", name],
    queryFn: ({ client, queryKey }) =>
      client.getQueryData(queryKey) === undefined ? ensurePermission(provider, deniedValue) : provider.getPermission(),
    networkMode: "always",
    gcTime: 0,
  });
  return data;
}
