import { useQuery } from "@tanstack/react-query";

interface PermissionProvider<Permission> {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

/**
 * Requests the permission on mount and rereads it when the app returns from Settings. It does not request again then,
 * because Android's prompt itself sends the app to the background.
 */
export function usePermission<Permission>(
  name: string,
  provider: PermissionProvider<Permission>,
): Permission | undefined {
  const { data } = useQuery({
    queryKey: ["permission", name],
    queryFn: ({ client, queryKey }) =>
      client.getQueryData(queryKey) === undefined ? provider.requestPermission() : provider.getPermission(),
    networkMode: "always",
    gcTime: 0,
  });
  return data;
}
