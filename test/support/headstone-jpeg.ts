import sharp from "sharp";

/** EXIF stores an angle as degrees, minutes and seconds, each a fraction. */
function formatExifAngle(degrees) {
  const totalSeconds = Math.abs(degrees) * 3600;
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return `${Math.floor(totalSeconds / 3600)}/1 ${minutes}/1 ${Math.round((totalSeconds % 60) * 10_000)}/10000`;
}

function createGpsTags({ lat, lng }) {
  return {
    GPSLatitudeRef: lat < 0 ? "S" : "N",
    GPSLatitude: formatExifAngle(lat),
    GPSLongitudeRef: lng < 0 ? "W" : "E",
    GPSLongitude: formatExifAngle(lng),
  };
}

/** Writes a JPEG of a headstone with EXIF data. It was taken `minute` minutes after noon on 1 November 2024. */
export async function writeHeadstoneJpeg(filePath, { lines = [], position, minute, width = 800 }) {
  const texts = lines.map((line, index) => `<text x="400" y="${230 + index * 62}">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 800 600">
    <rect width="800" height="600" fill="#8fa37f"/>
    <rect x="110" y="60" width="580" height="700" rx="150" fill="#cbc7bd"/>
    <g font-family="serif" font-size="40" text-anchor="middle" fill="#2b2926">${texts.join("")}</g>
  </svg>`;
  const takenAt = new Date(Date.UTC(2024, 10, 1, 12, minute)).toISOString();
  await sharp(Buffer.from(svg))
    .withExif({
      IFD2: { DateTimeOriginal: takenAt.slice(0, 19).replaceAll("-", ":").replace("T", " ") },
      IFD3: position ? createGpsTags(position) : {},
    })
    .jpeg({ quality: 90 })
    .toFile(filePath);
}
