/** The landscape's shapes, in a view box of `SCENE_WIDTH` × `SCENE_HEIGHT`. */
export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 260;

export const MOUNTAINS_PATH =
  'M0 186 34 160 58 174 98 146 132 176 158 164 196 190 232 176 262 192 330 182 362 162 390 178V260H0Z';

export const HILLS_PATH = 'M0 214Q50 192 110 206T220 204Q252 186 292 186T390 204V260H0Z';

export const CLOUDS_PATH = 'M211 125h80M321 141h74M15 134h64M49 144h78';

export const CASTLE_PATH =
  'M256 194V166h4v-5h4v5h4v-5h4v13h8V144h-3l14-24 14 24h-3v24h8V152h4v4h4v-4h4v4h4v-4h4v46Z' +
  'M290.4 121v-14h1.2l11 3.5-11 3.5v7Z';

export const CASTLE_WINDOWS_PATH = 'M291 152v4M320 167v3M263.5 176v2';

export const GROUND_PATH = 'M0 228Q70 214 150 226T290 226T390 220V260H0Z';

/** Returns a fir tree whose trunk is at `x`, `y`. */
function buildTreePath(x: number, y: number, scale: number): string {
  const rightSide = [
    [0, -34],
    [8, -18],
    [4, -18],
    [12, -5],
    [7, -5],
    [15, 8],
    [2, 8],
    [2, 16],
  ] as const;
  const leftSide = rightSide.map(([offsetX, offsetY]) => [-offsetX, offsetY] as const).reverse();
  const points = [...rightSide, ...leftSide].map(
    ([offsetX, offsetY]) => `${x + offsetX * scale} ${y + offsetY * scale}`,
  );
  return `M${points.join(' ')}Z`;
}

export const TREES_PATH = [
  buildTreePath(14, 212, 1.15),
  buildTreePath(38, 216, 0.8),
  buildTreePath(350, 218, 0.7),
  buildTreePath(372, 210, 1.1),
].join('');

/** Two tents and two flagpoles. */
export const CAMP_PATH =
  'M96 193q8 15 23 23v8H73v-8q15-8 23-23ZM146 204q6 11 17 17v6h-34v-6q11-6 17-17Z' +
  'M178 232v-46h1.6v46ZM60 224v-38h1.6v38Z';

export const TENT_DOORS_PATH = 'M96 208l5 16H91ZM146 215l3.5 12h-7Z';

export const FLAGS_PATH =
  'M179.6 186q9-3 14 1t12 0l-6 6 6 5q-7 4-12 0t-14-1ZM61.6 186q9-3 14 1t12 0l-6 6 6 5q-7 4-12 0t-14-1Z';
