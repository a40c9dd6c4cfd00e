import sharp from 'sharp';

let drawn = 0;

/** A JPEG unlike any other of this run, in the form that a file chooser's `setFiles` takes. */
export async function aPhoto({ width = 800, height = 600 } = {}) {
  drawn += 1;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 80 60" preserveAspectRatio="none" width="${width}" height="${height}">
    <rect width="80" height="60" fill="hsl(${(drawn * 47) % 360}, 45%, 70%)"/>
    <rect x="10" y="12" width="60" height="36" rx="3" fill="white"/>
    <text x="40" y="32" font-size="7" font-family="sans-serif" text-anchor="middle">SPECIMEN ${drawn}</text>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { name: `photo-${drawn}.jpg`, mimeType: 'image/jpeg', buffer };
}
