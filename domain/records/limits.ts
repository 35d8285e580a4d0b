export const MAX_NAME_LENGTH = 200;
export const MAX_PLACE_LENGTH = 500;
export const MAX_PLOT_NOTE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 100_000;
export const MAX_PHOTOS_PER_GRAVE = 10;
export const MAX_PIN_ACCURACY_M = 100_000;
export const MAX_TRIP_STOPS = 50;
export const MIN_CEMETERY_RADIUS_M = 10;
export const DEFAULT_CEMETERY_RADIUS_M = 300;
export const MAX_CEMETERY_RADIUS_M = 2000;

/** The longer edge of a photo's two files, in pixels. */
export const FULL_MAX_EDGE = 2048;
export const THUMBNAIL_MAX_EDGE = 320;
