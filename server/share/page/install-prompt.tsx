import type { ReactElement } from "react";
import { APP_SCHEME } from "../app-links";
import type { ShareSettings } from "../settings";
import { CANDLE_IMAGE_URL } from "./page-layout";

export function InstallPrompt({ token, settings }: { token: string; settings: ShareSettings }): ReactElement {
  return (
    <section className="card">
      <div className="install">
        <img src={CANDLE_IMAGE_URL} alt="" width={48} height={48} />
        <div>
          <strong>Get Candlewalk</strong>
          <p className="muted">Install the app on your phone to record your family’s graves and find them again.</p>
        </div>
      </div>
      <div className="actions">
        {settings.APP_STORE_URL && <a href={settings.APP_STORE_URL}>App Store</a>}
        {settings.PLAY_STORE_URL && <a href={settings.PLAY_STORE_URL}>Google Play</a>}
        <a href={`${APP_SCHEME}://g/${token}`}>Open in the app</a>
      </div>
    </section>
  );
}
