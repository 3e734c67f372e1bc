/*
 * On a phone, a covered screen keeps its layout. The router's browser stack sets `display: none`
 * instead, so FlashList measures every row as 0 pt high and mounts all of them.
 */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
