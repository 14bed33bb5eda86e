// Draws the shop art, the default avatars and the app icons into `assets`.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { getArtPath } from '../../server/features/shop/starterCatalogue';
import { PROJECT_ROOT } from '../../server/settings';
import { DEFAULT_AVATARS, drawAvatar, SHOP_AVATARS } from './avatars';
import { FRAMES } from './frames';
import { GIFS, type GifDesign } from './gifs';
import { defineGradient, drawMark, wrapSvg } from './svg';

const ART_SIZE = 288;
const ICON_SIZE = 1024;
const GIF_FRAME_COUNT = 24;
const GIF_FRAME_DELAY_MS = 60;
const CAPTION_TOP = 232;
const FONT_FILE =
  require.resolve('@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf');

async function saveAsset(image: Sharp, assetPath: string): Promise<void> {
  const filePath = path.join(PROJECT_ROOT, 'assets', assetPath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.toFile(filePath);
}

async function saveGif(name: string, { caption, background, draw }: GifDesign): Promise<void> {
  const text = `<span foreground="white">${caption}</span>`;
  const { data: captionImage, info } = await sharp({
    text: { text, font: 'Plus Jakarta Sans ExtraBold 34', fontfile: FONT_FILE, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });

  function renderFrame(progress: number): Sharp {
    const svg = `<rect x="-100" y="-100" width="200" height="200" fill="${background}"/>
      <g transform="translate(0 -16)">${draw(progress)}</g>`;
    const left = Math.round((ART_SIZE - info.width) / 2);
    return sharp(wrapSvg(ART_SIZE, svg)).composite([
      { input: captionImage, top: CAPTION_TOP, left },
    ]);
  }

  const frames = await Promise.all(
    Array.from({ length: GIF_FRAME_COUNT }, (_, index) =>
      renderFrame(index / GIF_FRAME_COUNT)
        .png()
        .toBuffer(),
    ),
  );
  const animation = sharp(frames, { join: { animated: true } }).gif({
    delay: frames.map(() => GIF_FRAME_DELAY_MS),
    colours: 32,
    dither: 0,
  });
  await saveAsset(animation, getArtPath('gif', name, 'gif'));
  await saveAsset(renderFrame(0.5), getArtPath('gif', name, 'webp'));
}

async function saveIcons(): Promise<void> {
  const drawTile = (cornerRadius: number): string =>
    `${defineGradient('tile', ['#6A48FA', '#4527CF'])}
     <rect x="-100" y="-100" width="200" height="200" rx="${cornerRadius}" fill="url(#tile)"/>
     ${drawMark('#fff')}`;
  // Android masks an adaptive icon to its central two thirds.
  const foreground = `<g transform="scale(0.7)">${drawMark('#fff')}</g>`;

  await saveAsset(sharp(wrapSvg(ICON_SIZE, drawTile(0))).removeAlpha(), 'icon.png');
  await saveAsset(sharp(wrapSvg(ICON_SIZE, foreground)), 'adaptive-icon.png');
  await saveAsset(sharp(wrapSvg(512, drawTile(56))), 'logo.png');
  await saveAsset(sharp(wrapSvg(96, drawTile(56))), 'favicon.png');
}

async function drawArt(): Promise<void> {
  for (const [index, design] of DEFAULT_AVATARS.entries()) {
    await saveAsset(
      sharp(drawAvatar(design, ART_SIZE)),
      getArtPath('default', String(index), 'webp'),
    );
  }
  for (const [name, design] of Object.entries(SHOP_AVATARS)) {
    await saveAsset(sharp(drawAvatar(design, ART_SIZE)), getArtPath('avatar', name, 'webp'));
  }
  for (const [name, svg] of Object.entries(FRAMES)) {
    await saveAsset(
      sharp(wrapSvg(ART_SIZE, svg)).webp({ quality: 92 }),
      getArtPath('frame', name, 'webp'),
    );
  }
  for (const [name, design] of Object.entries(GIFS)) await saveGif(name, design);
  await saveIcons();
}

void drawArt();
