export interface Size {
  width: number;
  height: number;
}

/** 8-bit sRGB, three bytes per pixel, top row first. */
export interface Image extends Size {
  pixels: Uint8Array;
}
