/*
 * An inactive screen keeps its layout but takes no focus. React Navigation gives a covered screen
 * `display: none`, so its list measures empty and loses its scroll position. It only lowers an
 * inactive tab, whose controls then stay in the Tab order.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}
