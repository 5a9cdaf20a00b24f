/*
 * In a browser the navigator hides a covered screen with `display: none`. A virtualised list then
 * measures nothing and loses its place, so the screen is kept laid out and only made invisible.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
