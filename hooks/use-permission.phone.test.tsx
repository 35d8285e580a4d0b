import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { usePermission } from "./use-permission";

async function renderPermission({ current, requested }) {
  const provider = {
    getPermission: jest.fn().mockResolvedValue(current),
    requestPermission: jest.fn().mockResolvedValue(requested),
  };
  const client = new QueryClient();
  const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  const { result } = await renderHook(() => usePermission("photos", provider, "denied"), { wrapper });
  await waitFor(() => expect(result.current).toBeDefined());
  return { provider, result };
}

test("requests a missing permission", async () => {
  const { result } = await renderPermission({ current: "denied", requested: "all" });
  expect(result.current).toBe("all");
});

test("does not request a limited permission again", async () => {
  const { provider } = await renderPermission({ current: "limited", requested: "limited" });
  expect(provider.requestPermission).not.toHaveBeenCalled();
});

test("rereads the permission without a second request when the app returns to the foreground", async () => {
  const { provider, result } = await renderPermission({ current: "denied", requested: "denied" });
  provider.getPermission.mockResolvedValue("all");
  await act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await waitFor(() => expect(result.current).toBe("all"));
  expect(provider.requestPermission).toHaveBeenCalledTimes(1);
});
