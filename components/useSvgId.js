import { useId } from 'react';

/** Returns a unique id that is valid in `url(#id)`, which React's own ids need not be. */
export default function useSvgId() {
  return useId().replace(/\W/g, '');
}
