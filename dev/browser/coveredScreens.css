/*
 * On a phone a covered screen keeps its layout. The web router uses display: none, under which
 * FlashList measures every row as zero high and mounts them all.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
