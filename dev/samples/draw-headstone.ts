const WIDTH = 900;
const HEIGHT = 900;
const STONE_COLORS = ["#c4c0b6", "#b7b9bb", "#cfc6b8", "#b9b0aa"];
const TOP_RADII = [290, 120, 200];

/** Draws a headstone with the given inscription and returns it as a JPEG. `variant` selects its shape and color. */
export function drawHeadstone(lines: readonly string[], variant: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext("2d", { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
  context.fillStyle = "#586a4c";
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = "#405437";
  context.fillRect(0, 620, WIDTH, HEIGHT);

  const topRadius = TOP_RADII[variant % TOP_RADII.length];
  context.fillStyle = STONE_COLORS[variant % STONE_COLORS.length];
  context.roundRect(160, 110, 580, 660, [topRadius, topRadius, 0, 0]);
  context.fill();
  context.fillStyle = "#9c988e";
  context.fillRect(110, 760, 680, 60);

  context.fillStyle = "#2b2926";
  context.textAlign = "center";
  context.font = "50px serif";
  lines.forEach((line, index) => context.fillText(line, WIDTH / 2, 470 + (index - lines.length / 2) * 76, 510));
  return canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
}
