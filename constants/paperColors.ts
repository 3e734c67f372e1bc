/** The colours of printed pages and QR codes, which must work in black and white. */
export const paperColors = {
  paper: '#FFFFFF',
  ink: '#000000',
  mutedInk: '#3D3D3D',
  rule: '#8C8C8C',
} as const;
