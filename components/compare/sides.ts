export const SIDE_COLORS = { first: 'primary', second: 'link' } as const;

export type Side = keyof typeof SIDE_COLORS;
