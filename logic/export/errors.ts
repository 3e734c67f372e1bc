/** The list needs an image whose height exceeds the pixel cap. */
export class ImageTooTallError extends Error {
  constructor(height: number, maxHeight: number) {
    super(`Image height ${height} px exceeds the maximum of ${maxHeight} px`);
    this.name = 'ImageTooTallError';
  }
}
