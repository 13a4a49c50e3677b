import sharp from 'sharp';
import { drawPortrait } from './portrait';
import type { Random } from './random';

interface IdCardDetails {
  realName: string;
  role: string;
  birthYear: number;
  issuer: string;
}

/** A drawn ID card as a base64 PNG, in place of a photo of one. */
export async function drawIdCard(details: IdCardDetails, random: Random): Promise<string> {
  const portrait = Buffer.from(await drawPortrait(random), 'base64');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" font-family="sans-serif">
    <rect width="1200" height="900" fill="#A98F74"/>
    <rect x="60" y="110" width="1080" height="680" rx="44" fill="#FAFAF7"/>
    <path d="M60 270V154q0-44 44-44h992q44 0 44 44v116z" fill="#1F4468"/>
    <text x="120" y="212" font-size="60" fill="#FFFFFF">${details.issuer}</text>
    <text x="490" y="410" font-size="64" font-weight="bold">${details.realName}</text>
    <text x="490" y="510" font-size="48">${details.role.toUpperCase()}</text>
    <text x="490" y="590" font-size="48">Born ${details.birthYear}</text>
    <text x="120" y="740" font-size="36" fill="#777777">SPECIMEN</text>
  </svg>`;
  const card = sharp(Buffer.from(svg)).composite([{ input: portrait, left: 120, top: 330 }]);
  return (await card.png().toBuffer()).toString('base64');
}
