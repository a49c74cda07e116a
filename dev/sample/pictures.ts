import sharp from "sharp";

/** The content of an 800 by 800 SVG. */
const DRAWINGS = {
  pencilGrip: `
    <rect width="800" height="800" fill="#E9D8C3"/>
    <rect x="40" y="440" width="560" height="330" rx="12" fill="#FFF" transform="rotate(-4 320 600)"/>
    <path d="M210 640a70 52 0 1 0 96 -8" fill="none" stroke="#555" stroke-width="7" stroke-linecap="round"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M640 400 470 470 330 530" stroke="#B9784F" stroke-width="70"/>
      <path d="M268 562 590 130" stroke="#F2B632" stroke-width="44" stroke-linecap="butt"/>
      <path d="M210 640 250 549 286 575Z" fill="#EBCB9B"/><path d="M210 640 224 608 237 617Z" fill="#333"/>
      <path d="M296 524 342 462" stroke="#2A9D8F" stroke-width="66"/>
      <path d="M860 470 640 380" stroke="#D39468" stroke-width="230"/>
      <path d="M620 300 430 300 305 445" stroke="#D39468" stroke-width="68"/>
      <path d="M640 460 490 520 375 500" stroke="#DFA378" stroke-width="78"/>
    </g>`,
  tower: `
    <rect width="800" height="800" fill="#DCEBF5"/><rect y="660" width="800" height="140" fill="#C9A27A"/>
    <rect x="290" y="550" width="220" height="120" rx="12" fill="#D9534F"/>
    <rect x="320" y="435" width="180" height="115" rx="12" fill="#F2B632"/>
    <rect x="310" y="325" width="160" height="110" rx="12" fill="#2A9D8F"/>
    <rect x="340" y="220" width="140" height="105" rx="12" fill="#4A78C2"/>
    <path d="M335 220 410 110 485 220Z" fill="#8E5BB5"/>`,
  plan: `
    <rect width="800" height="800" fill="#C9A27A"/><rect x="140" y="30" width="520" height="740" fill="#FFF"/>
    <path d="M190 110h260" stroke="#7A3E48" stroke-width="28"/>
    <path d="M190 200h420m-420 45h420m-420 45h300m-300 350h420m-420 45h240" stroke="#BBB" stroke-width="14"/>
    <path d="M190 360h420v210h-420zm0 70h420m-420 70h420M340 360v210" fill="none" stroke="#888" stroke-width="4"/>`,
};

export type PictureName = keyof typeof DRAWINGS;

export async function drawPicture(name: PictureName): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">${DRAWINGS[name]}</svg>`;
  return new Blob([new Uint8Array(await sharp(Buffer.from(svg)).jpeg().toBuffer())], { type: "image/jpeg" });
}
