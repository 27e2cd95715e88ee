/** Colours of the knot drawings, chosen to contrast with both pale blue and dark navy. */
export const PALETTE = {
  outline: '#06283D',
  blue: '#2B9BD6',
  green: '#4DBE6C',
  workingEnd: '#FF9F43',
  arrow: '#D9480F',
  white: '#FFFFFF',
  steel: '#A9B7C4',
  steelLight: '#EEF3F7',
  steelDark: '#6F8191',
  timber: '#C9A273',
  timberLight: '#E6CBA3',
  timberDark: '#96703F',
};
