import type { ReactElement } from "react";
import { getSharedPhotoPath, type SharedGrave } from "@/domain/api/share";
import { formatFullLifespan, formatLifespan } from "@/domain/life-date";
import { formatGraveTitle, formatPersonName } from "@/domain/person-name";
import { joinDetails } from "@/domain/text";
import type { AppSettings } from "../../settings";
import { InstallPrompt } from "./install-prompt";
import { LocationCard } from "./location-card";
import { PageLayout } from "./page-layout";

export interface GravePageProps {
  token: string;
  grave: SharedGrave;
  settings: AppSettings;
}

function LinkPreviewTags({ token, grave: { people, photos, cemeteryName }, settings }: GravePageProps): ReactElement {
  const coverPhoto = photos.at(0);
  const description = joinDetails(people.length === 1 && formatLifespan(people[0]), cemeteryName);
  return (
    <>
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Candlewalk" />
      <meta property="og:url" content={`${settings.PUBLIC_URL}/g/${token}`} />
      <meta property="og:title" content={formatGraveTitle(people)} />
      <meta property="og:description" content={description || "See this grave and where to find it."} />
      {coverPhoto && (
        <meta property="og:image" content={settings.PUBLIC_URL + getSharedPhotoPath(token, coverPhoto.id)} />
      )}
      <meta name="twitter:card" content={coverPhoto ? "summary_large_image" : "summary"} />
    </>
  );
}

function PhotoGrid({ token, photos }: { token: string; photos: SharedGrave["photos"] }): ReactElement {
  return (
    <div className="photos">
      {photos.map(({ id, width, height }, index) => {
        const photoPath = getSharedPhotoPath(token, id);
        return (
          <a key={id} href={photoPath}>
            <img
              src={index === 0 ? photoPath : `${photoPath}?size=thumbnail`}
              alt={`The grave, photo ${index + 1} of ${photos.length}`}
              width={width}
              height={height}
              loading={index === 0 ? "eager" : "lazy"}
            />
          </a>
        );
      })}
    </div>
  );
}

function PeopleList({ people }: Pick<SharedGrave, "people">): ReactElement {
  return (
    <ul className="card people">
      {people.map((person, index) => (
        <li key={index}>
          <strong>
            <bdi>{formatPersonName(person)}</bdi>
          </strong>
          <p className="muted">{formatFullLifespan(person)}</p>
        </li>
      ))}
    </ul>
  );
}

export function GravePage(props: GravePageProps): ReactElement {
  const { token, grave, settings } = props;
  const title = formatGraveTitle(grave.people);
  const hasPhotos = grave.photos.length > 0;
  return (
    <PageLayout title={title} head={<LinkPreviewTags {...props} />}>
      <main className={hasPhotos ? "grave with-photos" : "grave"}>
        {hasPhotos && <PhotoGrid token={token} photos={grave.photos} />}
        <div className="details">
          <header>
            <h1>
              <bdi>{title}</bdi>
            </h1>
            <p className="muted">{grave.cemeteryName}</p>
          </header>
          {grave.people.length > 0 && (
            <section>
              <h2>On this grave</h2>
              <PeopleList people={grave.people} />
            </section>
          )}
          <section>
            <h2>Finding it</h2>
            <LocationCard position={grave.position} mapboxToken={settings.MAPBOX_TOKEN} />
          </section>
          <InstallPrompt token={token} settings={settings} />
        </div>
      </main>
    </PageLayout>
  );
}
