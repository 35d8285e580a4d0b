import Mapbox, { MapView, PointAnnotation } from "@rnmapbox/maps";
import { render, waitFor } from "@testing-library/react-native";
import { View } from "react-native";
import { createPhoneMapDevices } from "./map-devices";

jest.mock("@rnmapbox/maps", () => require("@/test/phone/mapbox-mock").createMapboxMock());

/** Returns the props of the most recent native map view. */
async function renderMap(props = {}) {
  const { MapView: PhoneMapView } = createPhoneMapDevices("pk.token");
  const grid = { id: "grid", geometry: { type: "MultiLineString", coordinates: [] } };
  const initialCamera = { center: { lat: 48.86, lng: 2.39 }, zoom: 18 };
  await render(
    <PhoneMapView
      basemap="street"
      groundColor="green"
      grid={grid}
      shapes={[]}
      markers={[]}
      topInset={0}
      initialCamera={initialCamera}
      {...props}
    />,
  );
  await waitFor(() => expect(MapView).toHaveBeenCalled());
  return MapView.mock.lastCall[0];
}

beforeEach(() => {
  global.fetch = jest.fn().mockRejectedValue(new TypeError("Network request failed"));
  Mapbox.offlineManager.getPacks.mockResolvedValue([]);
});

test("never initializes Mapbox without a token", () => {
  expect(createPhoneMapDevices(undefined)).toEqual({ MapView: null, offlineMaps: null });
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

test("sets the token, then disables telemetry, then mounts the map", async () => {
  await renderMap();
  const callOrder = [Mapbox.setAccessToken, Mapbox.setTelemetryEnabled, MapView].map(
    ({ mock }) => mock.invocationCallOrder[0],
  );
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(callOrder).toEqual(callOrder.toSorted((left, right) => left - right));
});

test("uses the bundled style when Mapbox is unreachable", async () => {
  const { styleURL, styleJSON } = await renderMap();
  expect(styleURL).toBeUndefined();
  expect(JSON.parse(styleJSON)).toMatchObject({ sources: {}, layers: [{ type: "background" }] });
});

test("uses Mapbox's style once it is reachable", async () => {
  fetch.mockResolvedValue({ ok: true });
  expect((await renderMap({ basemap: "satellite" })).styleURL).toContain("satellite");
});

test("uses Mapbox's street style offline when a pack is complete", async () => {
  Mapbox.offlineManager.getPacks.mockResolvedValue([{ name: "a", status: async () => ({ percentage: 100 }) }]);
  expect((await renderMap()).styleURL).toContain("outdoors");
});

test("reports where a dragged pin lands as latitude and longitude", async () => {
  const onDragEnd = jest.fn();
  await renderMap({ draggableMarker: { position: { lat: 48.86, lng: 2.39 }, element: <View />, onDragEnd } });
  PointAnnotation.mock.lastCall[0].onDragEnd({ geometry: { coordinates: [2.4, 48.87] } });
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 48.87, lng: 2.4 });
});
