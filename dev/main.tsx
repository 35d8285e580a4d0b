import "@expo/metro-runtime";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { createRoot } from "react-dom/client";
import { mount } from "@/mount";
import { createDevControls } from "./dev-controls";
import { browserDevices } from "./devices/browser-devices";
import { ControlPanel } from "./panel/control-panel";
import { useSimulator } from "./simulator";

const MIN_WORKBENCH_WIDTH = 800;

/** Loads this page again in a phone-sized frame, so the app sees a phone's window dimensions. */
function showWorkbench(): void {
  const template = document.querySelector("#workbench-template") as HTMLTemplateElement;
  document.querySelector("#root")?.replaceWith(template.content);
  document.querySelector("iframe")?.setAttribute("src", location.href);
}

function applyTextScale(): void {
  document.documentElement.style.fontSize = `${useSimulator.getState().textScale * 100}%`;
}

async function startApp(): Promise<void> {
  applyTextScale();
  useSimulator.subscribe(applyTextScale);
  // Skia's modules read CanvasKit when they are evaluated, which happens when the routes load.
  await LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` });
  const devControls = createDevControls(mount(browserDevices));
  Object.assign(window, { devControls });
  const panelElement = parent.document.querySelector("#control-panel");
  if (panelElement) {
    createRoot(panelElement).render(<ControlPanel controls={devControls} />);
  }
}

if (parent === window && innerWidth >= MIN_WORKBENCH_WIDTH) {
  showWorkbench();
} else {
  void startApp();
}
