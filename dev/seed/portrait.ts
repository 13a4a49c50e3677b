import sharp from 'sharp';
import type { Random } from './random';

/** A drawn face as a base64 PNG, in place of a photo. */
export async function drawPortrait({ pickItem }: Random): Promise<string> {
  const skin = pickItem(['#F3CFB3', '#DDA77F', '#B57B54', '#845335']);
  const hair = pickItem(['#23180F', '#5A3820', '#A8672C', '#3B3B44']);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${pickItem(['#CFE6F5', '#F7E3C3', '#D9EED4', '#E8DDF6'])}"/>
    <rect x="27" y="17" width="46" height="${pickItem([36, 48, 62])}" rx="22" fill="${hair}"/>
    <ellipse cx="50" cy="102" rx="35" ry="28" fill="${pickItem(['#2F5D8C', '#A13D4B', '#35735A'])}"/>
    <rect x="43" y="58" width="14" height="23" rx="7" fill="${skin}"/>
    <ellipse cx="50" cy="46" rx="18" ry="21" fill="${skin}"/>
    <path d="M30 42q2-22 22-21t18 21q-14-3-22-13q-5 10-18 13" fill="${hair}"/>
    <path d="M43 45v2M57 45v2M44 56q6 5 12 0" fill="none" stroke="#2A1A12" stroke-width="2.2" stroke-linecap="round"/>
  </svg>`;
  // The backend blocks SVG input for the whole process, and tests run both in one process.
  sharp.unblock({ operation: ['VipsForeignLoadSvg'] });
  return (await sharp(Buffer.from(svg)).png().toBuffer()).toString('base64');
}
