const COMPONENT_NAMES = ["Camera", "FillLayer", "LineLayer", "MapView", "MarkerView", "PointAnnotation", "ShapeSource"];

export function createMapboxMock() {
  return {
    __esModule: true,
    ...Object.fromEntries(COMPONENT_NAMES.map((name) => [name, jest.fn(({ children }) => children ?? null)])),
    default: {
      setAccessToken: jest.fn(async (token) => token),
      setTelemetryEnabled: jest.fn(),
      offlineManager: { getPacks: jest.fn(async () => []) },
    },
  };
}
