import type { ReactElement } from "react";
import { CANDLE_IMAGE_URL, PageLayout } from "./page-layout";

export interface NoticePageProps {
  title: string;
  message: string;
}

export function NoticePage({ title, message }: NoticePageProps): ReactElement {
  return (
    <PageLayout title={title}>
      <main className="notice">
        <img src={CANDLE_IMAGE_URL} alt="Candlewalk" width={72} height={72} />
        <h1>{title}</h1>
        <p className="muted">{message}</p>
      </main>
    </PageLayout>
  );
}
